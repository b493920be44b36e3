import {
  assertOwnedTest,
  isTestClosed,
  toSubmissionDetail,
  toTestResults,
  type Caller,
  type SubmissionDetail,
  type TestResults,
} from '@dry-run/domain';

import { findParticipationById, listParticipations } from '../database/participationQueries';
import { findTest, findTestWithTasks } from '../database/testQueries';
import { gradeClosedTests } from './closingService';
import { diagnosePendingSubmissions } from './diagnosisService';
import type { ServiceContext } from './serviceContext';

export async function getResults(
  context: ServiceContext,
  { userId, now }: Caller,
  testId: string
): Promise<TestResults> {
  const { database } = context;
  const test = await findTestWithTasks(database, testId);
  assertOwnedTest(test, userId);
  await gradeClosedTests(context, [test], now);
  const isDiagnosed =
    !isTestClosed(test, now) || (await diagnosePendingSubmissions(context, testId));
  const results = toTestResults(test, await listParticipations(database, testId), now);
  return isDiagnosed ? results : { ...results, isDiagnosisPending: true };
}

export async function getSubmission(
  { database }: ServiceContext,
  caller: Caller,
  testId: string,
  submissionId: string
): Promise<SubmissionDetail> {
  assertOwnedTest(await findTest(database, testId), caller.userId);
  return toSubmissionDetail(await findParticipationById(database, testId, submissionId));
}
