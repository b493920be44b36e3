import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { SqlReader } from '../../services/database';
import type { Attempt } from '../attempts/attempt';
import { listAttempts } from '../attempts/attemptQueries';
import { loadProgressReport, type ProgressReport } from '../progress/progressQueries';

export interface HistoryRow {
  attempt: Attempt;
  /** Equal for all attempts of one day. */
  dayHeading: string;
}

export interface HistoryPage {
  rows: HistoryRow[];
  /** Null after the first page, and when there are no attempts. */
  report: ProgressReport | null;
}

function formatDayHeading(timestamp: string, now: Date): string {
  switch (differenceInCalendarDays(now, timestamp)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(timestamp, isSameYear(timestamp, now) ? 'EEEE, d MMMM' : 'd MMMM yyyy');
  }
}

/** `cursor` is the last attempt of the previous page, or null for the first page. */
export async function loadHistoryPage(
  reader: SqlReader,
  ownerId: string,
  cursor: Attempt | null,
  now: Date
): Promise<HistoryPage> {
  const attempts = await listAttempts(reader, ownerId, cursor);
  const hasReport = cursor === null && attempts.length > 0;
  return {
    rows: attempts.map(attempt => ({
      attempt,
      dayHeading: formatDayHeading(attempt.startedAt, now),
    })),
    report: hasReport ? await loadProgressReport(reader, ownerId, now) : null,
  };
}
