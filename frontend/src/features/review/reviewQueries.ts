import type { SqlReader } from '../../services/database';
import { listAnsweredTasks } from '../attempts/answerQueries';
import type { AnsweredTask } from '../attempts/attempt';
import { findAttempt } from '../attempts/attemptQueries';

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
  if ((await findAttempt(reader, ownerId, attemptId)) === null) {
    return null;
  }
  const answers = await listAnsweredTasks(reader, attemptId);
  return answers.find(answer => answer.taskIndex === taskIndex) ?? null;
}
