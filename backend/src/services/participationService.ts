import * as domain from '@dry-run/domain';
import type { Caller, TestRecord } from '@dry-run/domain';

import { runTransaction, type Database } from '../database/connection';
import * as queries from '../database/participationQueries';
import { findTest } from '../database/testQueries';
import { finalizeClosing, gradeClosedParticipations } from './closingService';
import type { ServiceContext } from './serviceContext';

async function getPublishedTest(
  database: Database,
  testId: string,
  now: Date
): Promise<TestRecord> {
  const test = await findTest(database, testId);
  domain.assertPublishedTest(test);
  return finalizeClosing(database, test, now);
}

export async function getParticipation(
  context: ServiceContext,
  { userId, now }: Caller,
  testId: string
): Promise<domain.Participation> {
  const { database } = context;
  const test = await getPublishedTest(database, testId, now);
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
  const { test: storedTest, participation } = await queries.findTestAndParticipation(database, key);
  domain.assertPublishedTest(storedTest);
  domain.assertJoined(participation);
  const test = await finalizeClosing(database, storedTest, now);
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
  const test = await getPublishedTest(database, testId, now);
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
