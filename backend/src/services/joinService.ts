import * as domain from '@dry-run/domain';
import type { Caller, Participation, ParticipationRecord, WithTasks } from '@dry-run/domain';
import type { GeneratedTask } from '@dry-run/engine';
import { randomUUID } from 'node:crypto';

import { runTransaction, type Executor } from '../database/connection';
import {
  findParticipationWithTasks,
  insertParticipation,
  listDisplayNames,
} from '../database/participationQueries';
import {
  findTestByJoinCode,
  findTestWithTasks,
  lockTest,
  updateTestRow,
} from '../database/testQueries';
import { lockUser } from '../database/userQueries';
import type { ServiceContext } from './serviceContext';

export async function getTestByCode(
  { database }: ServiceContext,
  input: string,
  now: Date
): Promise<domain.TestPreview> {
  const joinCode = domain.parseJoinCode(input);
  const test = joinCode === null ? undefined : await findTestByJoinCode(database, joinCode);
  return domain.previewTest(test, now);
}

async function findOrStartParticipation(
  transaction: Executor,
  caller: Caller,
  testId: string,
  student: { displayName: string; tasks: GeneratedTask[] }
): Promise<WithTasks<ParticipationRecord>> {
  await lockUser(transaction, caller.userId);
  const existing = await findParticipationWithTasks(transaction, { testId, userId: caller.userId });
  if (existing) {
    return existing;
  }
  const test = await lockTest(transaction, testId);
  domain.assertPublishedTest(test);
  const takenNames = await listDisplayNames(transaction, testId);
  const participant = { ...student, id: randomUUID(), takenNames };
  const { participation, schedule } = domain.startParticipation(test, participant, caller);
  await insertParticipation(transaction, participation);
  await updateTestRow(transaction, testId, schedule);
  return participation;
}

export async function joinTest(
  { database, engineJobs }: ServiceContext,
  caller: Caller,
  testId: string,
  displayName: string
): Promise<Participation> {
  const test = await findTestWithTasks(database, testId);
  domain.assertPublishedTest(test);
  domain.assertTestNotClosed(test, caller.now);
  // A published test's tasks never change, so no lock is held while the variant is generated.
  const tasks = await engineJobs.generateStudentTasks({ test, userId: caller.userId });
  const participation = await runTransaction(database, transaction =>
    findOrStartParticipation(transaction, caller, testId, { displayName, tasks })
  );
  return domain.toParticipation(test, participation, caller.now);
}
