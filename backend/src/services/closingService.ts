// Nothing runs when a test closes. The first request that needs the grades stores them.
import { gradeAtClosing, isTestClosed, type TestRecord } from '@dry-run/domain';

import { runTransaction, type Database } from '../database/connection';
import {
  listUngradedKeys,
  lockParticipation,
  storeSubmission,
} from '../database/participationQueries';

export function gradeClosedParticipation(
  database: Database,
  test: TestRecord,
  userId: string,
  now: Date
): Promise<void> {
  return runTransaction(database, async transaction => {
    const participation = await lockParticipation(transaction, { testId: test.id, userId });
    const submission = participation && gradeAtClosing(test, participation, now);
    if (submission) {
      await storeSubmission(transaction, submission);
    }
  });
}

/** Grades the saved answers of everyone who never submitted, in those of `tests` that are closed. */
export async function gradeClosedTests(
  database: Database,
  tests: readonly TestRecord[],
  now: Date
): Promise<void> {
  const closedTests = tests.filter(test => isTestClosed(test, now));
  if (closedTests.length === 0) {
    return;
  }
  const closedTestIds = closedTests.map(test => test.id);
  const ungradedKeys = await listUngradedKeys(database, closedTestIds);
  for (const test of closedTests) {
    for (const { userId } of ungradedKeys.filter(key => key.testId === test.id)) {
      await gradeClosedParticipation(database, test, userId, now);
    }
  }
}
