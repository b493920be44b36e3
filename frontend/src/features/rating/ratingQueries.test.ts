import { beforeEach, expect, it } from 'vitest';

import {
  createMigratedDatabase,
  createTasks,
  storePractice,
} from '../../../test/fixtures/practiceHistory';
import { listRatings } from './ratingQueries';

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

it('counts only the last 20 answers of a topic', async () => {
  await storePractice(database, {
    outcomes: Array(5).fill(false),
    startedAt: new Date(2020, 0, 1),
  });

  await storePractice(database, { tasks: createTasks({ count: 20 }) });

  expect(await listRatings(database, 'local')).toEqual([
    { topic: 'conditions', score: 100, answersCounted: 20 },
  ]);
});

it("does not count another owner's answers", async () => {
  await storePractice(database, { ownerId: 'user-1' });

  await storePractice(database, { outcomes: [false] });

  expect(await listRatings(database, 'local')).toEqual([
    { topic: 'conditions', score: 0, answersCounted: 1 },
  ]);
});
