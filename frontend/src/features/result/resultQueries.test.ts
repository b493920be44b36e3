import { expect, it } from 'vitest';

import { createMigratedDatabase, storePractice } from '../../../test/fixtures/practiceHistory';
import { loadAttemptResult } from './resultQueries';

it("reports an attempt's own rating change, whatever came after it", async () => {
  const database = await createMigratedDatabase();
  await storePractice(database, { startedAt: new Date(2026, 0, 1) });
  const attemptId = await storePractice(database, {
    startedAt: new Date(2026, 0, 2),
    outcomes: Array(5).fill(false),
  });
  await storePractice(database, { startedAt: new Date(2026, 0, 3) });

  const { ratingChanges } = await loadAttemptResult(database, 'local', attemptId);

  expect(ratingChanges).toMatchObject([{ topic: 'conditions', previousScore: 100, score: 50 }]);
});
