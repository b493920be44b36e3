const MARK_DAY_ACTIVE = `
  DELETE FROM inactive_days WHERE owner_id = new.owner_id AND local_date = new.local_date;
  INSERT OR IGNORE INTO inactive_days SELECT new.owner_id, date(new.local_date, '-1 day')
  WHERE NOT EXISTS (
    SELECT 1 FROM answers
    WHERE owner_id = new.owner_id AND local_date = date(new.local_date, '-1 day'));
`;

// owner_id is a user ID or 'local'. Timestamps are ISO 8601 in UTC, so they sort as text.
// There are no foreign keys: an exclusive transaction opens its own connection, where they are off.
export const CREATE_HISTORY = `
CREATE TABLE attempts (
  id TEXT PRIMARY KEY,
  owner_id TEXT NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('practice', 'test')),
  state TEXT NOT NULL CHECK (state IN ('in_progress', 'finished', 'abandoned')),
  test_id TEXT,
  title TEXT,
  topics_json TEXT NOT NULL,
  task_count INTEGER NOT NULL,
  correct_count INTEGER,
  duration_ms INTEGER NOT NULL,
  started_at TEXT NOT NULL,
  finished_at TEXT
);
CREATE INDEX attempts_by_start ON attempts (owner_id, started_at, id);
CREATE UNIQUE INDEX unfinished_practice ON attempts (owner_id)
  WHERE mode = 'practice' AND state = 'in_progress';

CREATE TABLE attempt_tasks (
  attempt_id TEXT NOT NULL,
  task_index INTEGER NOT NULL,
  task_json TEXT NOT NULL,
  PRIMARY KEY (attempt_id, task_index)
);

CREATE TABLE answers (
  attempt_id TEXT NOT NULL,
  task_index INTEGER NOT NULL,
  id TEXT NOT NULL,
  owner_id TEXT NOT NULL,
  task_id TEXT NOT NULL,
  template_id TEXT NOT NULL,
  topic TEXT NOT NULL,
  difficulty INTEGER NOT NULL,
  given TEXT NOT NULL,
  correct INTEGER NOT NULL,
  misconception_id TEXT,
  ms INTEGER NOT NULL,
  recorded_at TEXT NOT NULL,
  local_date TEXT NOT NULL,
  PRIMARY KEY (attempt_id, task_index)
);
CREATE INDEX answers_by_topic ON answers (owner_id, topic, recorded_at, id);
CREATE INDEX answers_by_template ON answers (owner_id, template_id, recorded_at);
CREATE INDEX answers_by_date ON answers (owner_id, local_date);
CREATE INDEX diagnosed_answers ON answers (owner_id, recorded_at)
  WHERE misconception_id IS NOT NULL;

-- Days without an answer, including the day before each streak, so that its length is one lookup.
CREATE TABLE inactive_days (
  owner_id TEXT NOT NULL,
  local_date TEXT NOT NULL,
  PRIMARY KEY (owner_id, local_date)
);
CREATE TRIGGER answer_inserted AFTER INSERT ON answers BEGIN ${MARK_DAY_ACTIVE} END;
CREATE TRIGGER answer_transferred AFTER UPDATE OF owner_id ON answers BEGIN ${MARK_DAY_ACTIVE} END;
CREATE TRIGGER answer_deleted AFTER DELETE ON answers BEGIN
  INSERT OR IGNORE INTO inactive_days SELECT old.owner_id, old.local_date WHERE NOT EXISTS (
    SELECT 1 FROM answers WHERE owner_id = old.owner_id AND local_date = old.local_date);
END;

CREATE TABLE remote_answers (
  owner_id TEXT NOT NULL,
  id TEXT NOT NULL,
  topic TEXT NOT NULL,
  difficulty INTEGER NOT NULL,
  correct INTEGER NOT NULL,
  recorded_at TEXT NOT NULL,
  PRIMARY KEY (owner_id, id)
);

CREATE TABLE topic_ratings (
  owner_id TEXT NOT NULL,
  topic TEXT NOT NULL,
  score REAL NOT NULL,
  answers_counted INTEGER NOT NULL,
  PRIMARY KEY (owner_id, topic)
);

CREATE TABLE rating_resets (
  owner_id TEXT PRIMARY KEY,
  reset_at TEXT NOT NULL,
  is_synced INTEGER NOT NULL
);
`;
