// Nothing runs when a test closes. Later requests make the closing final and store the grades.
import { gradeAtClosing, isTestClosed, type TestRecord } from '@dry-run/domain';

import {
  listUngradedKeys,
  lockUngradedParticipations,
  storeUndiagnosedSubmissions,
} from '../database/closingQueries';
import { runTransaction, type Database } from '../database/connection';
import { lockTest, updateTestRow } from '../database/testQueries';
import type { ServiceContext } from './serviceContext';

/** Bounds the memory for participants' tasks, and the time for which rows are locked. */
const GRADING_BATCH_SIZE = 50;

function isClosingPending(test: TestRecord, now: Date): boolean {
  return isTestClosed(test, now) && !test.isClosingFinal;
}

/**
 * Returns the current test, which cannot reopen if it is closed at `now`. Call it before revealing
 * or grading, because a join or an extension that arrived before `closesAt` can commit after it.
 */
export async function finalizeClosing<StoredTest extends TestRecord>(
  database: Database,
  test: StoredTest,
  now: Date
): Promise<StoredTest> {
  if (!isClosingPending(test, now)) {
    return test;
  }
  return runTransaction(database, async transaction => {
    const lockedTest = { ...test, ...(await lockTest(transaction, test.id)) };
    if (!isClosingPending(lockedTest, now)) {
      return lockedTest;
    }
    await updateTestRow(transaction, test.id, { isClosingFinal: true });
    return { ...lockedTest, isClosingFinal: true };
  });
}

/** Leaves the diagnosis, which costs far more, to `diagnosePendingSubmissions`. */
export function gradeClosedParticipations(
  { database }: ServiceContext,
  test: TestRecord,
  userIds: string[],
  now: Date
): Promise<void> {
  return runTransaction(database, async transaction => {
    const participations = await lockUngradedParticipations(transaction, test.id, userIds);
    const submissions = participations.flatMap(
      participation => gradeAtClosing(test, participation, now) ?? []
    );
    if (submissions.length > 0) {
      await storeUndiagnosedSubmissions(transaction, submissions);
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
    const userIds = ungradedKeys.filter(key => key.testId === test.id).map(key => key.userId);
    for (let index = 0; index < userIds.length; index += GRADING_BATCH_SIZE) {
      const batch = userIds.slice(index, index + GRADING_BATCH_SIZE);
      await gradeClosedParticipations(context, test, batch, now);
    }
  }
}
