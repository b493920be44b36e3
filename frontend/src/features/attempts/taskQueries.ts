import { generatedTaskSchema } from '@dry-run/domain';
import type { GeneratedTask } from '@dry-run/engine';

import type { SqlReader, SqlTransaction } from '../../services/database';

export function parseStoredTask(taskJson: string): GeneratedTask {
  return generatedTaskSchema.parse(JSON.parse(taskJson));
}

/** Stores each task whole, so that the attempt reads the same after its template changes. */
export async function insertTasks(
  transaction: SqlTransaction,
  attemptId: string,
  tasks: readonly GeneratedTask[]
): Promise<void> {
  await transaction.runAsync(
    `INSERT OR IGNORE INTO attempt_tasks (attempt_id, task_index, task_json)
     SELECT ?, key, value FROM json_each(?)`,
    [attemptId, JSON.stringify(tasks)]
  );
}

export async function listTasks(reader: SqlReader, attemptId: string): Promise<GeneratedTask[]> {
  const rows = await reader.getAllAsync<{ taskJson: string }>(
    'SELECT task_json AS taskJson FROM attempt_tasks WHERE attempt_id = ? ORDER BY task_index',
    [attemptId]
  );
  return rows.map(row => parseStoredTask(row.taskJson));
}

export async function deleteUnansweredTasks(
  transaction: SqlTransaction,
  attemptId: string
): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM attempt_tasks WHERE attempt_id = ?1
       AND task_index NOT IN (SELECT task_index FROM answers WHERE attempt_id = ?1)`,
    [attemptId]
  );
}
