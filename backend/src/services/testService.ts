import * as domain from '@dry-run/domain';
import type { Caller, Test, TestRecord } from '@dry-run/domain';
import { randomInt, randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { runTransaction, type Database, type Executor } from '../database/connection';
import { listOutcomesByTestId } from '../database/participationQueries';
import * as queries from '../database/testQueries';
import { lockUser } from '../database/userQueries';
import { gradeClosedTests } from './closingService';
import { createSeedDeriver } from './hashing';

async function loadOutcomes(
  database: Database,
  tests: readonly TestRecord[],
  now: Date
): Promise<Map<string, domain.ParticipationOutcome[]>> {
  await gradeClosedTests(database, tests, now);
  const testIds = tests.map(test => test.id);
  return listOutcomesByTestId(database, testIds);
}

export async function createTest(
  database: Database,
  caller: Caller,
  { id = randomUUID(), ...settings }: domain.ParsedTestCreation
): Promise<Test> {
  if (await queries.findTest(database, id)) {
    return updateTest(database, caller, id, settings);
  }
  const draft = domain.createDraft({ ...settings, id }, caller, randomInt);
  const isInserted = await runTransaction(database, async transaction => {
    await lockUser(transaction, caller.userId);
    domain.assertCanCreateTest(await queries.countOwnedTests(transaction, caller.userId));
    return queries.insertTest(transaction, draft);
  });
  if (!isInserted) {
    // The next try draws another join code, or finds the test that took this ID meanwhile.
    return createTest(database, caller, { ...settings, id });
  }
  return domain.toTest(draft, [], caller.now);
}

export async function updateTest(
  database: Database,
  { userId, now }: Caller,
  testId: string,
  update: domain.TestUpdate
): Promise<Test> {
  const test = await runTransaction(database, async transaction => {
    const storedTest = await queries.lockTest(transaction, testId);
    domain.assertOwnedTest(storedTest, userId);
    const updatedTest = domain.applyTestUpdate(storedTest, update, now);
    await queries.updateTestRow(transaction, testId, updatedTest);
    return updatedTest;
  });
  const outcomes = await loadOutcomes(database, [test], now);
  return domain.toTest(test, outcomes.get(test.id) ?? [], now);
}

export async function deleteTest(
  database: Database,
  caller: Caller,
  testId: string
): Promise<void> {
  domain.assertOwnedTest(await queries.findTest(database, testId), caller.userId);
  await queries.deleteTestRow(database, testId);
}

export async function listTests(
  database: Database,
  { userId, now }: Caller
): Promise<domain.TestList> {
  const tests = await queries.listOwnedTests(database, userId);
  const outcomes = await loadOutcomes(database, tests, now);
  return { tests: tests.map(test => domain.toTest(test, outcomes.get(test.id) ?? [], now)) };
}

export async function getVariants(
  database: Database,
  caller: Caller,
  testId: string,
  variantCount: number
): Promise<domain.VariantList> {
  const test = await queries.findTestWithTasks(database, testId);
  domain.assertOwnedTest(test, caller.userId);
  const deriveSeed = createSeedDeriver(test.variantKey);
  const variants = [];
  for (let index = 0; index < variantCount; index += 1) {
    variants.push({ tasks: domain.generatePaperTasks(test, index, deriveSeed) });
    // Up to 2,000 tasks are generated here, and other requests must not wait for all of them.
    await yieldToEventLoop();
  }
  return { variants };
}
