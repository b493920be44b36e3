import { beforeEach, expect, it } from 'vitest';

import {
  ANSWER_DURATION_MS,
  createMigratedDatabase,
  createTasks,
  storePractice,
} from '../../../test/fixtures/practiceHistory';
import { listAnsweredTasks } from '../attempts/answerQueries';
import { findAttempt } from '../attempts/attemptQueries';
import { loadUnfinishedPractice, recordPracticeAnswer } from './practiceQueries';

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

it('stores each task whole', async () => {
  const tasks = createTasks({ topics: ['arrays-1d', 'math'], langs: ['cpp', 'pas'] });

  await storePractice(database, { tasks, outcomes: [] });

  expect((await loadUnfinishedPractice(database, 'local')).tasks).toEqual(tasks);
});

it('finishes the attempt with its last answer', async () => {
  const attemptId = await storePractice(database, { outcomes: [true, false, true, true, true] });

  expect(await findAttempt(database, 'local', attemptId)).toMatchObject({
    state: 'finished',
    correctCount: 4,
    durationMs: 5 * ANSWER_DURATION_MS,
  });
});

it('ignores a second answer to the same task', async () => {
  const attemptId = await storePractice(database, { outcomes: [false] });
  const [answer] = await listAnsweredTasks(database, attemptId);

  await database.runTransaction(transaction =>
    recordPracticeAnswer(
      transaction,
      { id: attemptId, ownerId: 'local' },
      { ...answer, correct: true }
    )
  );

  expect(await findAttempt(database, 'local', attemptId)).toMatchObject({
    correctCount: 0,
    durationMs: ANSWER_DURATION_MS,
  });
});

it('abandons the unfinished practice, without its unseen tasks, when another starts', async () => {
  const attemptId = await storePractice(database, { outcomes: [true, false] });

  await storePractice(database, { outcomes: [] });

  expect(await findAttempt(database, 'local', attemptId)).toMatchObject({
    state: 'abandoned',
    taskCount: 2,
    correctCount: 1,
  });
});

it('rejects an answer to an abandoned practice', async () => {
  const attempt = { id: await storePractice(database, { outcomes: [true] }), ownerId: 'local' };
  const [answer] = await listAnsweredTasks(database, attempt.id);
  await storePractice(database);

  const write = database.runTransaction(transaction =>
    recordPracticeAnswer(transaction, attempt, { ...answer, taskIndex: 1 })
  );

  await expect(write).rejects.toThrow('is not in progress');
});

it('deletes an abandoned practice that has no answers', async () => {
  const attemptId = await storePractice(database, { outcomes: [] });

  await storePractice(database, { outcomes: [] });

  expect(await findAttempt(database, 'local', attemptId)).toBeNull();
});

it("leaves another owner's unfinished practice in progress", async () => {
  await storePractice(database, { ownerId: 'user-1', outcomes: [true] });

  await storePractice(database, { ownerId: 'user-2', outcomes: [] });

  expect(await loadUnfinishedPractice(database, 'user-1')).toMatchObject({ answerCount: 1 });
});
