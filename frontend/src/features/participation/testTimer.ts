import { SECOND_MS } from '@dry-run/domain';
import { focusManager } from '@tanstack/react-query';
import { z } from 'zod';

const clockReadingSchema = z.object({
  /** The user can change it, but it also runs while the phone sleeps or the app is not running. */
  wallClockMs: z.number(),
  /** The user cannot change it, but it stops while the phone sleeps and restarts with the app. */
  monotonicMs: z.number(),
  isForeground: z.boolean(),
});
type ClockReading = z.infer<typeof clockReadingSchema>;

/** The elapsed and remaining time of a test at `reading`. */
export const testTimerSchema = z.object({
  elapsedMs: z.number(),
  /** Null without a deadline; negative past it. */
  remainingMs: z.number().nullable(),
  reading: clockReadingSchema,
});
export type TestTimer = z.infer<typeof testTimerSchema>;

function readClocks(): ClockReading {
  return {
    wallClockMs: Date.now(),
    monotonicMs: performance.now(),
    isForeground: focusManager.isFocused(),
  };
}

/** Trusts the wall clock only for an interval in which the phone may have slept. */
function measureIntervalMs(start: ClockReading, end: ClockReading): number {
  const monotonicMs = end.monotonicMs - start.monotonicMs;
  const wallClockMs = end.wallClockMs - start.wallClockMs;
  return start.isForeground ? monotonicMs : Math.max(monotonicMs, wallClockMs);
}

export function createTimer(
  { elapsedSec, remainingSec }: { elapsedSec: number; remainingSec: number | null },
  reading = readClocks()
): TestTimer {
  const remainingMs = remainingSec === null ? null : remainingSec * SECOND_MS;
  return { elapsedMs: elapsedSec * SECOND_MS, remainingMs, reading };
}

/** Returns `timer` as of `reading`. It must be stored at each change of `isForeground`. */
export function advanceTimer(timer: TestTimer, reading = readClocks()): TestTimer {
  const intervalMs = measureIntervalMs(timer.reading, reading);
  const remainingMs = timer.remainingMs === null ? null : timer.remainingMs - intervalMs;
  return { elapsedMs: timer.elapsedMs + intervalMs, remainingMs, reading };
}

/** Advances a timer that an earlier process stored, whose monotonic time no longer applies. */
export function restoreTimer(timer: TestTimer, reading = readClocks()): TestTimer {
  const storedReading = { ...timer.reading, monotonicMs: reading.monotonicMs, isForeground: false };
  return advanceTimer({ ...timer, reading: storedReading }, reading);
}

export function getRemainingSec(timer: TestTimer, reading = readClocks()): number | null {
  const { remainingMs } = advanceTimer(timer, reading);
  return remainingMs === null ? null : Math.max(0, Math.ceil(remainingMs / SECOND_MS));
}

/** Returns the time since the start, leaving out any past the deadline. */
export function getElapsedSec(timer: TestTimer, reading = readClocks()): number {
  const { elapsedMs, remainingMs } = advanceTimer(timer, reading);
  return (elapsedMs + Math.min(remainingMs ?? 0, 0)) / SECOND_MS;
}

export function hasTimerExpired(timer: TestTimer): boolean {
  return getRemainingSec(timer) === 0;
}
