import type { TestState } from '../schemas/sharedTest';
import {
  addMilliseconds,
  countSecondsBetween,
  getEarlierTime,
  getLaterTime,
  MINUTE_MS,
} from '../time';
import type { TestRecord } from './records';

/** The time after a deadline that a phone has to deliver its answers. */
const DELIVERY_GRACE_MS = 2 * MINUTE_MS;

export function getTestState(test: TestRecord, now: Date): TestState {
  if (test.publishedAt === null) {
    return 'draft';
  }
  return test.closesAt !== null && now >= test.closesAt ? 'closed' : 'open';
}

export function isTestClosed(test: TestRecord, now: Date): boolean {
  return getTestState(test, now) === 'closed';
}

/** Returns false from `openUntil` on, although the test stays open for deliveries. */
export function canStartTest(test: TestRecord, now: Date): boolean {
  return getTestState(test, now) === 'open' && (test.openUntil === null || now < test.openUntil);
}

export function calculateDeadline(test: TestRecord, startedAt: Date): Date | null {
  if (test.timeLimitMin === 0) {
    return test.openUntil;
  }
  return getEarlierTime(addMilliseconds(startedAt, test.timeLimitMin * MINUTE_MS), test.openUntil);
}

/** Returns when a published test closes by itself, or null if nothing has set that time yet. */
export function calculateClosingTime(test: TestRecord): Date | null {
  const lastDeadline =
    test.openUntil ?? (test.lastStartedAt && calculateDeadline(test, test.lastStartedAt));
  return lastDeadline && addMilliseconds(lastDeadline, DELIVERY_GRACE_MS);
}

export function calculateRemainingSec(test: TestRecord, startedAt: Date, now: Date): number | null {
  const deadline = calculateDeadline(test, startedAt);
  return deadline && countSecondsBetween(now, deadline);
}

export function hasDeadlinePassed(test: TestRecord, startedAt: Date, now: Date): boolean {
  return calculateRemainingSec(test, startedAt, now) === 0;
}

/** Returns the seconds since the deadline, or 0 until the delivery grace period has ended. */
export function calculateLateSec(test: TestRecord, startedAt: Date, now: Date): number {
  const deadline = calculateDeadline(test, startedAt);
  if (deadline === null || now < addMilliseconds(deadline, DELIVERY_GRACE_MS)) {
    return 0;
  }
  return countSecondsBetween(deadline, now);
}

/**
 * Returns the time at which to judge a request that can move `closesAt`. One that arrived before
 * `closesAt` but acquired the test's lock after the closing became final must not reopen the test.
 */
export function getWriteTime(test: TestRecord, arrivedAt: Date): Date {
  return test.isClosingFinal ? getLaterTime(arrivedAt, test.closesAt) : arrivedAt;
}
