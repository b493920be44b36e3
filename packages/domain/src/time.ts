export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export function addMilliseconds(time: Date, milliseconds: number): Date {
  return new Date(time.getTime() + milliseconds);
}

/** Returns the seconds from `start` to `end`, rounded up, or 0 if `end` is not later. */
export function countSecondsBetween(start: Date, end: Date): number {
  return Math.max(0, Math.ceil((end.getTime() - start.getTime()) / SECOND_MS));
}

export function getEarlierTime(time: Date, otherTime: Date | null): Date {
  return otherTime !== null && otherTime < time ? otherTime : time;
}

export function getLaterTime(time: Date, otherTime: Date | null): Date {
  return otherTime !== null && otherTime > time ? otherTime : time;
}

export function parseOptionalTime(timestamp: string | null | undefined): Date | null {
  return timestamp ? new Date(timestamp) : null;
}

export function formatOptionalTime(time: Date | null): string | null {
  return time?.toISOString() ?? null;
}
