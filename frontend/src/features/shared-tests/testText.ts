import type { Test } from '@dry-run/domain';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

import { formatCount } from '../../formatting/formatCount';

/** Returns "Fri 15 Jan, 18:00" in the phone's time zone, with the year unless it is this one. */
export function formatDateTime(timestamp: string): string {
  return format(timestamp, isThisYear(timestamp) ? 'EEE d MMM, HH:mm' : 'EEE d MMM yyyy, HH:mm');
}

export function formatTimeLimit(timeLimitMin: number): string {
  return timeLimitMin === 0 ? 'No limit' : `${timeLimitMin} min`;
}

/** Says when a published test closes, or when it did. */
export function describeClosing({ state, openUntil, closesAt, timeLimitMin }: Test): string {
  if (state === 'closed' && closesAt !== null) {
    return `Closed on ${formatDateTime(closesAt)}.`;
  }
  if (openUntil !== null) {
    return `Open until ${formatDateTime(openUntil)}.`;
  }
  return timeLimitMin === 0 ? 'Open until you close it.' : 'Closes when everyone’s time is up.';
}

export function describeWorkingCount(workingCount: number): string {
  if (workingCount === 0) {
    return 'No students are still working.';
  }
  const verb = workingCount === 1 ? 'is' : 'are';
  return `${formatCount(workingCount, 'student')} ${verb} still working.`;
}

/** Says what deleting `test` loses. */
export function describeDeletion({ state, submittedCount, workingCount }: Test): string {
  if (state === 'draft') {
    return 'The draft and its tasks will be lost.';
  }
  const submissions =
    submittedCount === 0 ? 'any answers to it' : `its ${formatCount(submittedCount, 'submission')}`;
  const loss = `The test and ${submissions} will be lost, and its code will stop working.`;
  return workingCount === 0 ? loss : `${loss} ${describeWorkingCount(workingCount)}`;
}
