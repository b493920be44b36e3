import { beforeEach, expect, it } from 'vitest';

import { createMigratedDatabase, storePractice } from '../../../test/fixtures/practiceHistory';
import { ATTEMPT_PAGE_SIZE, deleteAttempt, findAttempt, listAttempts } from './attemptQueries';
import { listTasks } from './taskQueries';

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

it('lists the newest attempt first', async () => {
  const olderId = await storePractice(database, { startedAt: new Date(2026, 0, 1) });
  const newerId = await storePractice(database, { startedAt: new Date(2026, 0, 2) });

  const attempts = await listAttempts(database, 'local', null);

  expect(attempts.map(attempt => attempt.id)).toEqual([newerId, olderId]);
});

it('pages through attempts with equal start times without a gap or a repeat', async () => {
  const storedIds = [];
  for (let index = 0; index < ATTEMPT_PAGE_SIZE + 2; index += 1) {
    storedIds.push(await storePractice(database, { startedAt: new Date(2026, 0, 1) }));
  }

  const firstPage = await listAttempts(database, 'local', null);
  const secondPage = await listAttempts(database, 'local', firstPage.at(-1));

  expect([...firstPage, ...secondPage].map(attempt => attempt.id).sort()).toEqual(storedIds.sort());
});

it("does not find another owner's attempt", async () => {
  const attemptId = await storePractice(database, { ownerId: 'user-1' });

  expect(await findAttempt(database, 'user-2', attemptId)).toBeNull();
});

it('deletes the tasks with their attempt', async () => {
  const attemptId = await storePractice(database);

  await database.runTransaction(transaction => deleteAttempt(transaction, attemptId));

  expect(await listTasks(database, attemptId)).toEqual([]);
});
