import type { Test } from '@dry-run/domain';

import { formatCount } from '../../formatting/formatCount';
import { formatDateTime } from '../../formatting/formatDateTime';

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
