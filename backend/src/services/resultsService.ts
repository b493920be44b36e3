import {
  assertOwnedTest,
  toSubmissionDetail,
  toTestResults,
  type Caller,
  type SubmissionDetail,
  type TestResults,
} from '@dry-run/domain';

import { listUndiagnosedIds } from '../database/diagnosisQueries';
import { findParticipationById, listParticipations } from '../database/participationQueries';
import { findTest, findTestWithTasks } from '../database/testQueries';
import { finalizeClosing, gradeClosedTests } from './closingService';
import type { ServiceContext } from './serviceContext';

const MAX_AWAITED_DIAGNOSIS_COUNT = 3;

/** Returns true if none stays pending. More than MAX_AWAITED_DIAGNOSIS_COUNT are only enqueued. */
async function diagnosePendingSubmissions(
  { database, diagnosisService }: ServiceContext,
  testId: string
): Promise<boolean> {
  const submissionIds = await listUndiagnosedIds(database, testId);
  if (submissionIds.length > MAX_AWAITED_DIAGNOSIS_COUNT) {
    submissionIds.forEach(submissionId => diagnosisService.enqueueSubmission(submissionId));
    return false;
  }
  const outcomes = await Promise.all(
    submissionIds.map(submissionId => diagnosisService.diagnoseSubmission(submissionId))
  );
  return outcomes.every(isDiagnosed => isDiagnosed);
}

export async function getResults(
  context: ServiceContext,
  { userId, now }: Caller,
  testId: string
): Promise<TestResults> {
  const { database } = context;
  const storedTest = await findTestWithTasks(database, testId);
  assertOwnedTest(storedTest, userId);
  const test = await finalizeClosing(database, storedTest, now);
  await gradeClosedTests(context, [test], now);
  const isDiagnosed = await diagnosePendingSubmissions(context, testId);
  const results = toTestResults(test, await listParticipations(database, testId), now);
  return isDiagnosed ? results : { ...results, isDiagnosisPending: true };
}

export async function getSubmission(
  { database, diagnosisService }: ServiceContext,
  caller: Caller,
  testId: string,
  submissionId: string
): Promise<SubmissionDetail> {
  assertOwnedTest(await findTest(database, testId), caller.userId);
  await diagnosisService.diagnoseSubmission(submissionId);
  return toSubmissionDetail(await findParticipationById(database, testId, submissionId));
}
