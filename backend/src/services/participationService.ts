import * as domain from '@dry-run/domain';
import type { Caller, TestRecord } from '@dry-run/domain';

import { runTransaction, type Executor } from '../database/connection';
import * as queries from '../database/participationQueries';
import { findTest } from '../database/testQueries';
import { gradeClosedParticipations } from './closingService';
import type { ServiceContext } from './serviceContext';

async function getPublishedTest(executor: Executor, testId: string): Promise<TestRecord> {
  const test = await findTest(executor, testId);
  domain.assertPublishedTest(test);
  return test;
}

export async function getParticipation(
  context: ServiceContext,
  { userId, now }: Caller,
  testId: string
): Promise<domain.Participation> {
  const { database } = context;
  const test = await getPublishedTest(database, testId);
  if (domain.isTestClosed(test, now)) {
    await gradeClosedParticipations(context, test, [userId], now);
  }
  const participation = await queries.findParticipationWithTasks(database, { testId, userId });
  domain.assertJoined(participation);
  return domain.toParticipation(test, participation, now);
}

export async function saveAnswers(
  context: ServiceContext,
  caller: Caller,
  testId: string,
  update: domain.AnswerUpdate
): Promise<domain.SaveReceipt> {
  const { database } = context;
  const { userId, now } = caller;
  const key = { testId, userId };
  const { test, participation } = await queries.findTestAndParticipation(database, key);
  domain.assertPublishedTest(test);
  domain.assertJoined(participation);
  domain.assertCanSaveAnswers(test, participation, update.answers, now);
  const remainingSec = domain.calculateRemainingSec(test, participation.startedAt, now);
  if (domain.isUpdateStale(participation, update)) {
    return { remainingSec, conflictingRevision: participation.savedRevision };
  }
  const changes = domain.mergeAnswers({}, update.answers);
  if (!(await queries.mergeSavedAnswers(database, participation, changes, update.revision))) {
    // The row was saved, submitted, graded or deleted since it was read, so the checks run again.
    return saveAnswers(context, caller, testId, update);
  }
  return { remainingSec };
}

export async function submitTest(
  { database, diagnosisService }: ServiceContext,
  { userId, now }: Caller,
  testId: string,
  request: domain.SubmissionRequest
): Promise<domain.SubmissionReceipt> {
  const test = await getPublishedTest(database, testId);
  const participation = await runTransaction(database, async transaction => {
    const stored = await queries.lockParticipation(transaction, { testId, userId });
    domain.assertJoined(stored);
    const submission = domain.acceptSubmission(test, stored, request, now);
    await queries.storeUndiagnosedSubmission(transaction, submission);
    return { ...stored, submission };
  });
  diagnosisService.enqueueSubmission(participation.submission.id);
  return domain.toSubmissionReceipt(test, participation, now);
}
