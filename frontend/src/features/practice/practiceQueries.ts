import type { GeneratedTask } from '@dry-run/engine';

import type { SqlReader, SqlTransaction } from '../../services/database';
import { abandonPractice } from '../attempts/abandonPractice';
import { countAnswers, insertAnswer } from '../attempts/answerQueries';
import { listTopics, type AnsweredTask, type Attempt } from '../attempts/attempt';
import { findUnfinishedPractice, saveAttempt } from '../attempts/attemptQueries';
import { insertTasks, listTasks } from '../attempts/taskQueries';

type AttemptKey = Pick<Attempt, 'id' | 'ownerId'>;

export interface PracticeProgress {
  attempt: Attempt;
  /** Tasks are answered in order, so this is also the index of the next one. */
  answerCount: number;
}

export interface UnfinishedPractice extends PracticeProgress {
  tasks: GeneratedTask[];
}

export async function startPractice(
  transaction: SqlTransaction,
  start: AttemptKey & { startedAt: string },
  tasks: readonly GeneratedTask[]
): Promise<void> {
  await abandonPractice(transaction, start.ownerId);
  await saveAttempt(transaction, {
    ...start,
    mode: 'practice',
    state: 'in_progress',
    testId: null,
    title: null,
    topics: listTopics(tasks),
    taskCount: tasks.length,
    correctCount: 0,
    durationMs: 0,
    finishedAt: null,
  });
  await insertTasks(transaction, start.id, tasks);
}

export async function findPracticeProgress(
  reader: SqlReader,
  ownerId: string
): Promise<PracticeProgress | null> {
  const attempt = await findUnfinishedPractice(reader, ownerId);
  return attempt && { attempt, answerCount: await countAnswers(reader, attempt.id) };
}

export async function loadUnfinishedPractice(
  reader: SqlReader,
  ownerId: string
): Promise<UnfinishedPractice | null> {
  const progress = await findPracticeProgress(reader, ownerId);
  return progress && { ...progress, tasks: await listTasks(reader, progress.attempt.id) };
}

/** Stores a task's first answer. The answer to the last task also finishes the attempt. */
export async function recordPracticeAnswer(
  transaction: SqlTransaction,
  attempt: AttemptKey,
  answer: AnsweredTask
): Promise<void> {
  const { id, ownerId } = attempt;
  const isFirstAnswer = await insertAnswer(transaction, attempt, answer);
  if (!isFirstAnswer) {
    return;
  }
  const { changes } = await transaction.runAsync(
    `UPDATE attempts SET correct_count = correct_count + ?1, duration_ms = duration_ms + ?2,
       state = iif(task_count = ?3, 'finished', state), finished_at = iif(task_count = ?3, ?4, NULL)
     WHERE id = ?5 AND owner_id = ?6 AND state = 'in_progress'`,
    [Number(answer.correct), answer.ms, answer.taskIndex + 1, answer.recordedAt, id, ownerId]
  );
  if (changes === 0) {
    throw new Error(`attempt "${id}" is not in progress for ownerId "${ownerId}"`);
  }
}
