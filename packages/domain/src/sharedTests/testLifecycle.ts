import { ApiError } from '../api/apiError';
import { MAX_TESTS_PER_ACCOUNT } from '../limits';
import type { DrawInteger } from '../random';
import type { TestSettings, TestState, TestUpdate } from '../schemas/sharedTest';
import { getLaterTime, parseOptionalTime } from '../time';
import { generateJoinCode } from './joinCode';
import type { Caller, TestRecord, WithTasks } from './records';
import { generateTestTasks } from './testTasks';
import { calculateClosingTime, getTestState, getWriteTime } from './timing';

type StoredTest = WithTasks<TestRecord>;

const SEED_LIMIT = 2 ** 32;
const TASK_FIELDS = ['topics', 'langs', 'count', 'difficulty'] as const;
const DRAFT_ONLY_FIELDS = [...TASK_FIELDS, 'timeLimitMin', 'shuffle'] as const;

function createStateError(field: string, state: TestState): ApiError {
  const message = `${field}: this change is not allowed in state "${state}"`;
  return new ApiError('INVALID_TEST_STATE', message, { field });
}

function assertOpenUntilInFuture(openUntil: Date | null, now: Date): void {
  if (openUntil !== null && openUntil <= now) {
    const message = `openUntil: ${openUntil.toISOString()} is not in the future`;
    throw new ApiError('OPEN_UNTIL_PASSED', message, { field: 'openUntil' });
  }
}

export function assertCanCreateTest(ownedTestCount: number): void {
  if (ownedTestCount >= MAX_TESTS_PER_ACCOUNT) {
    throw new ApiError('TOO_MANY_TESTS', `An account has at most ${MAX_TESTS_PER_ACCOUNT} tests`);
  }
}

export function createDraft(
  settings: TestSettings & { id: string },
  { userId, now }: Caller,
  drawInteger: DrawInteger
): StoredTest {
  const test: TestRecord = {
    ...settings,
    ownerId: userId,
    seed: drawInteger(SEED_LIMIT),
    joinCode: generateJoinCode(drawInteger),
    createdAt: now,
    publishedAt: null,
    openUntil: parseOptionalTime(settings.openUntil),
    lastStartedAt: null,
    closesAt: null,
    isClosingFinal: false,
  };
  assertOpenUntilInFuture(test.openUntil, now);
  return { ...test, tasks: generateTestTasks(test) };
}

function isSameSetting(left: unknown, right: unknown): boolean {
  if (Array.isArray(left) && Array.isArray(right)) {
    return left.length === right.length && left.every(item => right.includes(item));
  }
  return left === right;
}

function changeDraftFields(test: StoredTest, update: TestUpdate, now: Date): StoredTest {
  const changedFields = DRAFT_ONLY_FIELDS.filter(
    field => update[field] !== undefined && !isSameSetting(update[field], test[field])
  );
  const [firstChangedField] = changedFields;
  if (firstChangedField === undefined) {
    return test;
  }
  const state = getTestState(test, now);
  if (state !== 'draft') {
    throw createStateError(firstChangedField, state);
  }
  const draft = {
    ...test,
    ...Object.fromEntries(changedFields.map(field => [field, update[field]])),
  };
  const needsNewTasks = TASK_FIELDS.some(field => changedFields.includes(field));
  return needsNewTasks ? { ...draft, tasks: generateTestTasks(draft) } : draft;
}

/** Removing `openUntil` after every deadline has passed closes the test now, not in the past. */
function scheduleClosing(test: StoredTest, now: Date): StoredTest {
  const closesAt = calculateClosingTime(test);
  return { ...test, closesAt: closesAt && getLaterTime(closesAt, now) };
}

function changeOpenUntil(test: StoredTest, update: TestUpdate, now: Date): StoredTest {
  const openUntil = parseOptionalTime(update.openUntil);
  if (update.openUntil === undefined || openUntil?.getTime() === test.openUntil?.getTime()) {
    return test;
  }
  const state = getTestState(test, now);
  if (state === 'closed') {
    throw createStateError('openUntil', state);
  }
  assertOpenUntilInFuture(openUntil, now);
  return state === 'open' ? scheduleClosing({ ...test, openUntil }, now) : { ...test, openUntil };
}

function changeState(test: StoredTest, update: TestUpdate, now: Date): StoredTest {
  const state = getTestState(test, now);
  if (update.state === undefined || update.state === state) {
    return test;
  }
  if (state === 'draft' && update.state === 'open') {
    assertOpenUntilInFuture(test.openUntil, now);
    return scheduleClosing({ ...test, publishedAt: now }, now);
  }
  if (state === 'open' && update.state === 'closed') {
    return { ...test, closesAt: now, isClosingFinal: true };
  }
  throw createStateError('state', state);
}

/** A field that repeats its stored value is no change, so a form can send all of its fields. */
export function applyTestUpdate(test: StoredTest, update: TestUpdate, arrivedAt: Date): StoredTest {
  const now = getWriteTime(test, arrivedAt);
  const renamed = { ...test, title: update.title ?? test.title };
  const edited = changeDraftFields(renamed, update, now);
  const rescheduled = changeOpenUntil(edited, update, now);
  return changeState(rescheduled, update, now);
}
