import { formatLocalDate } from '../../formatting/formatLocalDate';
import type { SqlReader, SqlTransaction, SqlValue } from '../../services/database';
import type { Answer, AnsweredTask, Attempt } from './attempt';
import { parseStoredTask } from './taskQueries';

type AnswerRow = Omit<Answer, 'correct'> & { correct: 0 | 1; taskJson: string };

/** Returns false, and changes nothing, if the task already has an answer. */
export async function insertAnswer(
  transaction: SqlTransaction,
  attempt: Pick<Attempt, 'id' | 'ownerId'>,
  { task, ...answer }: AnsweredTask
): Promise<boolean> {
  const { changes } = await transaction.runAsync(
    `INSERT INTO answers (attempt_id, task_index, id, owner_id, task_id, template_id, topic,
       difficulty, given, correct, misconception_id, ms, recorded_at, local_date)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (attempt_id, task_index) DO NOTHING`,
    [
      attempt.id,
      answer.taskIndex,
      answer.id,
      attempt.ownerId,
      task.id,
      task.templateId,
      task.topic,
      task.difficulty,
      answer.given,
      Number(answer.correct),
      answer.misconceptionId,
      answer.ms,
      answer.recordedAt,
      formatLocalDate(answer.recordedAt),
    ]
  );
  return changes === 1;
}

async function selectAnsweredTasks(
  reader: SqlReader,
  clauses: string,
  params: SqlValue[]
): Promise<AnsweredTask[]> {
  const rows = await reader.getAllAsync<AnswerRow>(
    `SELECT id, task_index AS taskIndex, given, correct, misconception_id AS misconceptionId, ms,
       recorded_at AS recordedAt, task_json AS taskJson
     FROM answers JOIN attempt_tasks USING (attempt_id, task_index) ${clauses}`,
    params
  );
  return rows.map(({ taskJson, correct, ...row }) => ({
    ...row,
    correct: correct === 1,
    task: parseStoredTask(taskJson),
  }));
}

export function listAnsweredTasks(reader: SqlReader, attemptId: string): Promise<AnsweredTask[]> {
  return selectAnsweredTasks(reader, 'WHERE attempt_id = ? ORDER BY task_index', [attemptId]);
}

export interface AttemptTaskKey {
  attemptId: string;
  taskIndex: number;
}

/** Returns null for another owner's attempt, and for a task without a stored answer. */
export async function findAnsweredTask(
  reader: SqlReader,
  ownerId: string,
  { attemptId, taskIndex }: AttemptTaskKey
): Promise<AnsweredTask | null> {
  const [answer] = await selectAnsweredTasks(
    reader,
    'WHERE attempt_id = ? AND task_index = ? AND owner_id = ?',
    [attemptId, taskIndex, ownerId]
  );
  return answer ?? null;
}

export async function countAnswers(reader: SqlReader, attemptId: string): Promise<number> {
  const row = await reader.getFirstAsync<{ answerCount: number }>(
    'SELECT count(*) AS answerCount FROM answers WHERE attempt_id = ?',
    [attemptId]
  );
  return row?.answerCount ?? 0;
}
