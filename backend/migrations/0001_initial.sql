CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

-- One row per request, kept for a day to enforce the limits per address.
CREATE TABLE sign_in_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email_hash text NOT NULL,
  -- Null until the mail server has accepted the message.
  code_hash text,
  requested_at timestamptz NOT NULL,
  try_count integer NOT NULL DEFAULT 0 CHECK (try_count <= 5),
  is_used boolean NOT NULL DEFAULT false
);
CREATE INDEX sign_in_codes_email_hash_index ON sign_in_codes (email_hash);
CREATE INDEX sign_in_codes_requested_at_index ON sign_in_codes (requested_at);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);
CREATE INDEX sessions_last_used_at_index ON sessions (last_used_at);

CREATE TABLE tests (
  id uuid PRIMARY KEY,
  -- Orders tests that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  topics text[] NOT NULL,
  langs text[] NOT NULL,
  difficulty text NOT NULL CHECK (difficulty IN ('1', '2', '3', 'mixed')),
  count integer NOT NULL,
  time_limit_min integer NOT NULL,
  shuffle boolean NOT NULL,
  seed bigint NOT NULL,
  -- Keys the hash that derives variant seeds. It never leaves the server.
  variant_key uuid NOT NULL DEFAULT gen_random_uuid(),
  join_code text NOT NULL UNIQUE,
  tasks json NOT NULL,
  created_at timestamptz NOT NULL,
  published_at timestamptz,
  open_until timestamptz,
  last_started_at timestamptz,
  closes_at timestamptz,
  is_closed_by_owner boolean NOT NULL
);
CREATE INDEX tests_owner_id_index ON tests (owner_id);

-- The submission is a column of the participant's only row, so a second one cannot exist, and
-- that row's lock orders saving, submitting and grading at closing.
CREATE TABLE participations (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  test_id uuid NOT NULL REFERENCES tests ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL,
  started_at timestamptz NOT NULL,
  tasks json NOT NULL,
  saved_answers jsonb NOT NULL,
  saved_revision integer NOT NULL DEFAULT 0,
  submission jsonb,
  is_diagnosis_pending boolean NOT NULL DEFAULT false,
  score integer GENERATED ALWAYS AS ((submission ->> 'score')::integer) STORED,
  UNIQUE (test_id, user_id)
);
CREATE INDEX participations_user_id_index ON participations (user_id);

CREATE TABLE ratings (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  topic_ratings jsonb NOT NULL,
  devices jsonb NOT NULL,
  reset_at timestamptz
);
