import {
  assertOwnedTest,
  toSubmissionDetail,
  toTestResults,
  type Caller,
  type SubmissionDetail,
  type TestResults,
} from '@dry-run/domain';

import type { Database } from '../database/connection';
import { findParticipationById, listParticipations } from '../database/participationQueries';
import { findTest, findTestWithTasks } from '../database/testQueries';
import { gradeClosedTests } from './closingService';

export async function getResults(
  database: Database,
  { userId, now }: Caller,
  testId: string
): Promise<TestResults> {
  const test = await findTestWithTasks(database, testId);
  assertOwnedTest(test, userId);
  await gradeClosedTests(database, [test], now);
  return toTestResults(test, await listParticipations(database, testId), now);
}

export async function getSubmission(
  database: Database,
  caller: Caller,
  testId: string,
  submissionId: string
): Promise<SubmissionDetail> {
  assertOwnedTest(await findTest(database, testId), caller.userId);
  return toSubmissionDetail(await findParticipationById(database, testId, submissionId));
}
