-- A variant is stored on its first request, so that its answer key matches its worksheet even
-- after a release has changed the templates.
CREATE TABLE paper_variants (
  test_id uuid NOT NULL REFERENCES tests ON DELETE CASCADE,
  variant_index integer NOT NULL,
  tasks json NOT NULL,
  PRIMARY KEY (test_id, variant_index)
);
