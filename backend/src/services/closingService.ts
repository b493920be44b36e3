// Nothing runs when a test closes. The first request that needs the grades stores them.
import { gradeAtClosing, isTestClosed, type TestRecord } from '@dry-run/domain';

import { runTransaction } from '../database/connection';
import {
  listUngradedKeys,
  lockParticipation,
  storeSubmission,
} from '../database/participationQueries';
import type { ServiceContext } from './serviceContext';

export function gradeClosedParticipation(
  { database, engineJobs }: ServiceContext,
  test: TestRecord,
  userId: string,
  now: Date
): Promise<void> {
  return runTransaction(database, async transaction => {
    const participation = await lockParticipation(transaction, { testId: test.id, userId });
    const submission = participation && gradeAtClosing(test, participation, now);
    if (submission) {
      const job = { submission, tasks: participation.tasks };
      await storeSubmission(transaction, await engineJobs.diagnoseSubmission(job));
    }
  });
}

/** Grades the saved answers of everyone who never submitted, in the closed ones of `tests`. */
export async function gradeClosedTests(
  context: ServiceContext,
  tests: readonly TestRecord[],
  now: Date
): Promise<void> {
  const closedTests = tests.filter(test => isTestClosed(test, now));
  if (closedTests.length === 0) {
    return;
  }
  const closedTestIds = closedTests.map(test => test.id);
  const ungradedKeys = await listUngradedKeys(context.database, closedTestIds);
  for (const test of closedTests) {
    for (const { userId } of ungradedKeys.filter(key => key.testId === test.id)) {
      await gradeClosedParticipation(context, test, userId, now);
    }
  }
}
