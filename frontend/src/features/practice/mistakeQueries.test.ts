import { beforeEach, expect, it } from 'vitest';

import {
  createMigratedDatabase,
  createTasks,
  storePractice,
} from '../../../test/fixtures/practiceHistory';
import { deleteAttempt } from '../attempts/attemptQueries';
import { listMistakenTemplateIds } from './mistakeQueries';

const tasks = createTasks({ count: 1 });
let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
  await storePractice(database, { tasks, outcomes: [false], startedAt: new Date(2020, 0, 1) });
});

it('lists a template whose latest answer was wrong', async () => {
  expect(await listMistakenTemplateIds(database, 'local')).toEqual([tasks[0].templateId]);
});

it('omits a template after a later correct answer', async () => {
  await storePractice(database, { tasks, outcomes: [true] });

  expect(await listMistakenTemplateIds(database, 'local')).toEqual([]);
});

it('lists the template again when the correct attempt is deleted', async () => {
  const attemptId = await storePractice(database, { tasks, outcomes: [true] });

  await database.runTransaction(transaction => deleteAttempt(transaction, attemptId));

  expect(await listMistakenTemplateIds(database, 'local')).toEqual([tasks[0].templateId]);
});
