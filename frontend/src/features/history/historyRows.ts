import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

import type { Attempt } from '../attempts/attempt';

export interface HistoryRow {
  attempt: Attempt;
  /** Set on the first row of each day. */
  dayHeading: string | null;
  isLastOfDay: boolean;
}

function formatDayHeading(date: string, now: Date): string {
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(date, isSameYear(date, now) ? 'EEEE, d MMMM' : 'd MMMM yyyy');
  }
}

function isOnSameDay(attempt: Attempt, neighbor: Attempt | undefined): boolean {
  return neighbor !== undefined && isSameDay(attempt.startedAt, neighbor.startedAt);
}

/** `attempts` must be sorted by `startedAt`. */
export function groupAttemptsByDay(attempts: readonly Attempt[], now: Date): HistoryRow[] {
  return attempts.map((attempt, index) => ({
    attempt,
    dayHeading: isOnSameDay(attempt, attempts[index - 1])
      ? null
      : formatDayHeading(attempt.startedAt, now),
    isLastOfDay: !isOnSameDay(attempt, attempts[index + 1]),
  }));
}
