import * as domain from '@dry-run/domain';
import type { Caller, Test, TestRecord, WithTasks } from '@dry-run/domain';

import { listParticipations } from './fakeParticipations';
import { drawInteger, generateId, hashText } from './fakeRandom';
import type { FakeStore } from './fakeStore';

function getOwnedTest(store: FakeStore, caller: Caller, testId: string): WithTasks<TestRecord> {
  const test = store.testsById.get(testId);
  domain.assertOwnedTest(test, caller.userId);
  return test;
}

function listOwnedTests(store: FakeStore, caller: Caller): TestRecord[] {
  return [...store.testsById.values()].filter(test => test.ownerId === caller.userId);
}

function describeTest(store: FakeStore, test: TestRecord, now: Date): Test {
  return domain.toTest(test, listParticipations(store, test, now), now);
}

export function createTest(
  store: FakeStore,
  caller: Caller,
  { id = generateId(), ...settings }: domain.ParsedTestCreation
): Test {
  if (store.testsById.has(id)) {
    return updateTest(store, caller, id, settings);
  }
  domain.assertCanCreateTest(listOwnedTests(store, caller).length);
  const test = domain.createDraft({ ...settings, id }, caller, drawInteger);
  store.testsById.set(test.id, test);
  return describeTest(store, test, caller.now);
}

export function updateTest(
  store: FakeStore,
  caller: Caller,
  testId: string,
  update: domain.TestUpdate
): Test {
  const test = domain.applyTestUpdate(getOwnedTest(store, caller, testId), update, caller.now);
  store.testsById.set(test.id, test);
  return describeTest(store, test, caller.now);
}

export function deleteTest(store: FakeStore, caller: Caller, testId: string): void {
  store.testsById.delete(getOwnedTest(store, caller, testId).id);
  store.participations = store.participations.filter(
    participation => participation.testId !== testId
  );
}

export function listTests(store: FakeStore, caller: Caller): domain.TestList {
  const newestFirst = listOwnedTests(store, caller).reverse();
  return { tests: newestFirst.map(test => describeTest(store, test, caller.now)) };
}

export function getVariants(
  store: FakeStore,
  caller: Caller,
  testId: string,
  { variantCount }: { variantCount: number }
): domain.VariantList {
  const test = getOwnedTest(store, caller, testId);
  const variants = Array.from({ length: variantCount }, (_, index) => ({
    tasks: domain.generatePaperTasks(test, index, hashText),
  }));
  return { variants };
}

export function getResults(store: FakeStore, caller: Caller, testId: string): domain.TestResults {
  const test = getOwnedTest(store, caller, testId);
  return domain.toTestResults(test, listParticipations(store, test, caller.now), caller.now);
}

export function getSubmission(
  store: FakeStore,
  caller: Caller,
  testId: string,
  submissionId: string
): domain.SubmissionDetail {
  const participations = listParticipations(store, getOwnedTest(store, caller, testId), caller.now);
  return domain.toSubmissionDetail(participations.find(({ id }) => id === submissionId));
}
