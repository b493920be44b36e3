import type { Submission, TaskSummary } from '@dry-run/domain';
import { describeMisconception } from '@dry-run/engine';

import { formatCount } from '../../formatting/formatCount';
import { formatRoundedDuration } from '../../formatting/formatDuration';

const END_REASON_LABELS = { student: null, timeout: 'Time ran out', closing: 'Marked at closing' };

export function formatPercent(percent: number | null): string {
  return percent === null ? '—' : `${Math.round(percent)}%`;
}

/** Returns what was unusual about the way a submission ended: "Time ran out", "3 min late". */
export function listSubmissionRemarks({ endedBy, lateSec }: Submission): string[] {
  const lateness = lateSec > 0 ? `${formatRoundedDuration(lateSec)} late` : null;
  return [END_REASON_LABELS[endedBy], lateness].filter(remark => remark !== null);
}

/** Returns "13 students ran the loop one step too far", or null if no answer was diagnosed. */
export function describeCommonMisconception({ commonMisconception }: TaskSummary): string | null {
  if (commonMisconception === null) {
    return null;
  }
  const { misconceptionId, studentCount } = commonMisconception;
  // A newer server can report an ID that this release does not have.
  const summary = describeMisconception(misconceptionId)?.classSummary ?? 'made a common mistake';
  return `${formatCount(studentCount, 'student')} ${summary}`;
}
