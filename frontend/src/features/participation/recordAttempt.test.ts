import { MINUTE_MS } from '@dry-run/domain';
import { expect, it } from 'vitest';

import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { createScenarios } from '../../../../test/support/scenarios';
import { createTestClock } from '../../../../test/support/testClock';
import { createMigratedDatabase } from '../../../test/fixtures/practiceHistory';
import { loadProgressReport } from '../progress/progressQueries';
import { createStoredParticipation } from './participationTransitions';
import { recordAttempt } from './recordAttempt';

it('counts 90 minutes as spent on an untimed test that was submitted after two days', async () => {
  const clock = createTestClock();
  const api = createFakeApi({ clock });
  const { startParticipation } = createScenarios(api, api.readSignInCode);
  const { student } = await startParticipation({ shuffle: true });
  clock.advanceBy({ minutes: 48 * 60 });
  const receipt = await student.submitTest({ durationSec: 48 * 3600 });
  const ids = { ownerId: student.userId, attemptId: 'attempt-1' };
  const participation = createStoredParticipation(await student.getParticipation(), ids);
  const database = await createMigratedDatabase();

  await database.runTransaction(transaction => recordAttempt(transaction, participation, receipt));

  const { weekTotals } = await loadProgressReport(database, student.userId, clock.getNow());
  expect(weekTotals.durationMs).toBe(90 * MINUTE_MS);
});
