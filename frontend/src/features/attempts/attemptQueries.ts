import { topicIdSchema } from '@dry-run/domain';

import type { SqlReader, SqlTransaction, SqlValue } from '../../services/database';
import type { Attempt } from './attempt';

export const ATTEMPT_PAGE_SIZE = 30;

type AttemptRow = Omit<Attempt, 'topics'> & { topicsJson: string };

const topicsSchema = topicIdSchema.array();

async function selectAttempts(
  reader: SqlReader,
  clauses: string,
  params: SqlValue[]
): Promise<Attempt[]> {
  const rows = await reader.getAllAsync<AttemptRow>(
    `SELECT id, owner_id AS ownerId, mode, state, test_id AS testId, title,
       topics_json AS topicsJson, task_count AS taskCount, correct_count AS correctCount,
       duration_ms AS durationMs, started_at AS startedAt, finished_at AS finishedAt
     FROM attempts ${clauses}`,
    params
  );
  return rows.map(({ topicsJson, ...row }) => ({
    ...row,
    topics: topicsSchema.parse(JSON.parse(topicsJson)),
  }));
}

export async function findAttempt(
  reader: SqlReader,
  ownerId: string,
  attemptId: string
): Promise<Attempt | null> {
  const [attempt] = await selectAttempts(reader, 'WHERE id = ? AND owner_id = ?', [
    attemptId,
    ownerId,
  ]);
  return attempt ?? null;
}

export async function findUnfinishedPractice(
  reader: SqlReader,
  ownerId: string
): Promise<Attempt | null> {
  const [attempt] = await selectAttempts(
    reader,
    "WHERE owner_id = ? AND mode = 'practice' AND state = 'in_progress'",
    [ownerId]
  );
  return attempt ?? null;
}

/** Returns one page, newest first. `cursor` is the last attempt of the previous page. */
export function listAttempts(
  reader: SqlReader,
  ownerId: string,
  cursor: Attempt | null
): Promise<Attempt[]> {
  const order = `ORDER BY started_at DESC, id DESC LIMIT ${ATTEMPT_PAGE_SIZE}`;
  if (cursor === null) {
    return selectAttempts(reader, `WHERE owner_id = ? ${order}`, [ownerId]);
  }
  return selectAttempts(reader, `WHERE owner_id = ? AND (started_at, id) < (?, ?) ${order}`, [
    ownerId,
    cursor.startedAt,
    cursor.id,
  ]);
}

export async function hasAttempts(reader: SqlReader, ownerId: string): Promise<boolean> {
  const row = await reader.getFirstAsync('SELECT 1 FROM attempts WHERE owner_id = ? LIMIT 1', [
    ownerId,
  ]);
  return row !== null;
}

/** Inserts `attempt`, or updates the progress and outcome of the stored one with its ID. */
export async function saveAttempt(transaction: SqlTransaction, attempt: Attempt): Promise<void> {
  await transaction.runAsync(
    `INSERT INTO attempts (id, owner_id, mode, state, test_id, title, topics_json, task_count,
       correct_count, duration_ms, started_at, finished_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET state = excluded.state, title = excluded.title,
       topics_json = excluded.topics_json, task_count = excluded.task_count,
       correct_count = excluded.correct_count, duration_ms = excluded.duration_ms,
       finished_at = excluded.finished_at`,
    [
      attempt.id,
      attempt.ownerId,
      attempt.mode,
      attempt.state,
      attempt.testId,
      attempt.title,
      JSON.stringify(attempt.topics),
      attempt.taskCount,
      attempt.correctCount,
      attempt.durationMs,
      attempt.startedAt,
      attempt.finishedAt,
    ]
  );
}

export async function deleteAttempt(transaction: SqlTransaction, attemptId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM answers WHERE attempt_id = ?', [attemptId]);
  await transaction.runAsync('DELETE FROM attempt_tasks WHERE attempt_id = ?', [attemptId]);
  await transaction.runAsync('DELETE FROM attempts WHERE id = ?', [attemptId]);
}

export async function deleteAllAttempts(
  transaction: SqlTransaction,
  ownerId: string
): Promise<void> {
  await transaction.runAsync('DELETE FROM answers WHERE owner_id = ?', [ownerId]);
  await transaction.runAsync(
    'DELETE FROM attempt_tasks WHERE attempt_id IN (SELECT id FROM attempts WHERE owner_id = ?)',
    [ownerId]
  );
  await transaction.runAsync('DELETE FROM attempts WHERE owner_id = ?', [ownerId]);
  await transaction.runAsync('DELETE FROM inactive_days WHERE owner_id = ?', [ownerId]);
}
