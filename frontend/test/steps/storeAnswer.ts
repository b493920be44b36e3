import { isAnswerCorrect, type GeneratedTask } from '@dry-run/engine';

import { recordPracticeAnswer, startPractice } from '../../src/features/practice/practiceQueries';
import type { Services } from '../../src/services/services';

export const ATTEMPT_ID = 'attempt-1';

/** Stores a practice of two copies of `task`, of which only the first is answered. */
export async function storeAnswer(
  { database }: Pick<Services, 'database'>,
  task: GeneratedTask,
  given: string,
  ownerId = 'local'
) {
  const attempt = { id: ATTEMPT_ID, ownerId, startedAt: new Date().toISOString() };
  await database.runTransaction(async transaction => {
    await startPractice(transaction, attempt, [task, task]);
    await recordPracticeAnswer(transaction, attempt, {
      id: 'answer-1',
      task,
      taskIndex: 0,
      given,
      correct: isAnswerCorrect(task, given),
      misconceptionId: null,
      ms: 1000,
      recordedAt: attempt.startedAt,
    });
  });
}
