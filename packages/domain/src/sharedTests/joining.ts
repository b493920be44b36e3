import type { GeneratedTask } from '@dry-run/engine';

import { ApiError } from '../api/apiError';
import { MAX_PARTICIPANT_COUNT } from '../limits';
import { getLaterTime } from '../time';
import { createTestClosedError } from './access';
import type { Caller, ParticipationRecord, TestRecord, WithTasks } from './records';
import { calculateClosingTime, canStartTest, getWriteTime, isTestClosed } from './timing';

type TestSchedule = Pick<TestRecord, 'lastStartedAt' | 'closesAt'>;

interface NewParticipant {
  id: string;
  displayName: string;
  tasks: GeneratedTask[];
  /** The display names of everyone who has already started. */
  takenNames: readonly string[];
}

/** Returns `name`, or "name (2)", "name (3)"… if it is taken, ignoring case. */
function numberRepeatedName(name: string, takenNames: readonly string[]): string {
  const lowerCaseNames = new Set(takenNames.map(takenName => takenName.toLowerCase()));
  let candidate = name;
  for (let suffix = 2; lowerCaseNames.has(candidate.toLowerCase()); suffix += 1) {
    candidate = `${name} (${suffix})`;
  }
  return candidate;
}

export function assertTestNotClosed(test: TestRecord, now: Date): void {
  if (isTestClosed(test, now)) {
    throw createTestClosedError(test);
  }
}

function extendSchedule(test: TestRecord, { userId, now }: Caller): TestSchedule {
  const lastStartedAt =
    userId === test.ownerId ? test.lastStartedAt : getLaterTime(now, test.lastStartedAt);
  return { lastStartedAt, closesAt: calculateClosingTime({ ...test, lastStartedAt }) };
}

/** Returns the participation to insert and the test's new schedule, to be stored together. */
export function startParticipation(
  test: TestRecord,
  { id, displayName, tasks, takenNames }: NewParticipant,
  caller: Caller
): { participation: WithTasks<ParticipationRecord>; schedule: TestSchedule } {
  if (!canStartTest(test, getWriteTime(test, caller.now))) {
    throw createTestClosedError(test);
  }
  if (takenNames.length >= MAX_PARTICIPANT_COUNT) {
    throw new ApiError('TEST_FULL', `A test has at most ${MAX_PARTICIPANT_COUNT} participants`);
  }
  const participation = {
    id,
    testId: test.id,
    userId: caller.userId,
    displayName: numberRepeatedName(displayName, takenNames),
    startedAt: caller.now,
    tasks,
    savedAnswers: {},
    savedRevision: 0,
    submission: null,
  };
  return { participation, schedule: extendSchedule(test, caller) };
}
