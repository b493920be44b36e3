import * as domain from '@dry-run/domain';
import type { Caller, Test, TestRecord } from '@dry-run/domain';
import { randomInt, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { runTransaction } from '../database/connection';
import { listOutcomesByTestId } from '../database/participationQueries';
import * as queries from '../database/testQueries';
import { lockUser } from '../database/userQueries';
import { deleteVariants } from '../database/variantQueries';
import { finalizeClosing, gradeClosedTests } from './closingService';
import type { ServiceContext } from './serviceContext';

async function loadOutcomes(
  context: ServiceContext,
  tests: readonly TestRecord[],
  now: Date
): Promise<Map<string, domain.ParticipationOutcome[]>> {
  await gradeClosedTests(context, tests, now);
  const testIds = tests.map(test => test.id);
  return listOutcomesByTestId(context.database, testIds);
}

export async function createTest(
  context: ServiceContext,
  caller: Caller,
  { id = randomUUID(), ...settings }: domain.ParsedTestCreation
): Promise<Test> {
  const { database } = context;
  if (await queries.findTest(database, id)) {
    return updateTest(context, caller, id, settings);
  }
  const draft = domain.createDraft({ ...settings, id }, caller, randomInt);
  const isInserted = await runTransaction(database, async transaction => {
    await lockUser(transaction, caller.userId);
    domain.assertCanCreateTest(await queries.countOwnedTests(transaction, caller.userId));
    return queries.insertTest(transaction, draft);
  });
  if (!isInserted) {
    // The next try draws another join code, or finds the test that took this ID meanwhile.
    return createTest(context, caller, { ...settings, id });
  }
  return domain.toTest(draft, [], caller.now);
}

export async function updateTest(
  context: ServiceContext,
  { userId, now }: Caller,
  testId: string,
  update: domain.TestUpdate
): Promise<Test> {
  const savedTest = await runTransaction(context.database, async transaction => {
    const storedTest = await queries.lockTestWithTasks(transaction, testId);
    domain.assertOwnedTest(storedTest, userId);
    const updatedTest = domain.applyTestUpdate(storedTest, update, now);
    await queries.updateTestRow(transaction, testId, updatedTest);
    if (!isDeepStrictEqual(updatedTest.tasks, storedTest.tasks)) {
      await deleteVariants(transaction, testId);
    }
    return updatedTest;
  });
  const test = await finalizeClosing(context.database, savedTest, now);
  const outcomes = await loadOutcomes(context, [test], now);
  return domain.toTest(test, outcomes.get(test.id) ?? [], now);
}

export async function deleteTest(
  { database }: ServiceContext,
  caller: Caller,
  testId: string
): Promise<void> {
  domain.assertOwnedTest(await queries.findTest(database, testId), caller.userId);
  await queries.deleteTestRow(database, testId);
}

export async function listTests(
  context: ServiceContext,
  { userId, now }: Caller
): Promise<domain.TestList> {
  const tests = [];
  for (const storedTest of await queries.listOwnedTests(context.database, userId)) {
    tests.push(await finalizeClosing(context.database, storedTest, now));
  }
  const outcomes = await loadOutcomes(context, tests, now);
  return { tests: tests.map(test => domain.toTest(test, outcomes.get(test.id) ?? [], now)) };
}
