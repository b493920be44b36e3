import * as domain from '@dry-run/domain';
import type { Caller, Participation, ParticipationRecord, WithTasks } from '@dry-run/domain';
import { randomUUID } from 'node:crypto';

import { runTransaction, type Database, type Executor } from '../database/connection';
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
  type TestWithVariantKey,
} from '../database/testQueries';
import { lockUser } from '../database/userQueries';
import { createSeedDeriver } from './hashing';

export async function getTestByCode(
  database: Database,
  input: string,
  now: Date
): Promise<domain.TestPreview> {
  const joinCode = domain.parseJoinCode(input);
  const test = joinCode === null ? undefined : await findTestByJoinCode(database, joinCode);
  return domain.previewTest(test, now);
}

async function addParticipant(
  transaction: Executor,
  caller: Caller,
  test: TestWithVariantKey,
  displayName: string
): Promise<WithTasks<ParticipationRecord>> {
  // A published test's tasks never change, so the variant is generated before taking the lock
  // that the whole class shares.
  const tasks = domain.generateStudentTasks(
    test,
    caller.userId,
    createSeedDeriver(test.variantKey)
  );
  const lockedTest = await lockTest(transaction, test.id);
  domain.assertPublishedTest(lockedTest);
  const takenNames = await listDisplayNames(transaction, test.id);
  const participant = { id: randomUUID(), displayName, tasks, takenNames };
  const { participation, schedule } = domain.startParticipation(lockedTest, participant, caller);
  await insertParticipation(transaction, participation);
  await updateTestRow(transaction, test.id, schedule);
  return participation;
}

export function joinTest(
  database: Database,
  caller: Caller,
  testId: string,
  displayName: string
): Promise<Participation> {
  const { userId, now } = caller;
  return runTransaction(database, async transaction => {
    await lockUser(transaction, userId);
    const test = await findTestWithTasks(transaction, testId);
    domain.assertPublishedTest(test);
    const existing = await findParticipationWithTasks(transaction, { testId, userId });
    domain.assertTestNotClosed(test, now);
    const participation =
      existing ?? (await addParticipant(transaction, caller, test, displayName));
    return domain.toParticipation(test, participation, now);
  });
}
