import { beforeEach, expect, it } from 'vitest';

import { createMigratedDatabase, storePractice } from '../../../test/fixtures/practiceHistory';
import { loadHistoryPage } from './historyQueries';

const NOW = new Date(2026, 2, 11, 18);

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

it.each([
  ['Today', new Date(2026, 2, 11, 0)],
  ['Yesterday', new Date(2026, 2, 10, 23)],
  ['Monday, 2 March', new Date(2026, 2, 2)],
  ['31 December 2025', new Date(2025, 11, 31)],
])('lists an attempt under the heading "%s"', async (expectedHeading, startedAt) => {
  await storePractice(database, { startedAt });

  const { rows } = await loadHistoryPage(database, 'local', null, NOW);

  expect(rows).toMatchObject([{ dayHeading: expectedHeading }]);
});

it('loads the progress report only with the first page', async () => {
  await storePractice(database);
  await storePractice(database);

  const firstPage = await loadHistoryPage(database, 'local', null, NOW);
  const nextPage = await loadHistoryPage(database, 'local', firstPage.rows[0].attempt, NOW);

  expect(firstPage.report).not.toBeNull();
  expect(nextPage.report).toBeNull();
});
