import type { Test, TestResults } from '@dry-run/domain';

import { formatCount } from '../../formatting/formatCount';
import { formatDateTime } from '../../formatting/formatDateTime';

/** Says when a published test closes, or when it did. */
export function describeClosingTime({ state, openUntil, closesAt, timeLimitMin }: Test): string {
  if (state === 'closed' && closesAt !== null) {
    return `Closed on ${formatDateTime(closesAt)}.`;
  }
  if (openUntil !== null) {
    return `Open until ${formatDateTime(openUntil)}.`;
  }
  return timeLimitMin === 0 ? 'Open until you close it.' : 'Closes when everyone’s time is up.';
}

function describeWorkingCount(workingCount: number): string {
  if (workingCount === 0) {
    return 'No students are still working.';
  }
  const verb = workingCount === 1 ? 'is' : 'are';
  return `${formatCount(workingCount, 'student')} ${verb} still working.`;
}

/** Returns null unless a student is past their deadline and has no submission. */
export function describeTimedOutStudents({ participants }: TestResults): string | null {
  const timedOutCount = participants.filter(({ status }) => status === 'timed-out').length;
  return timedOutCount === 0 ? null : `Time ran out for ${formatCount(timedOutCount, 'student')}`;
}

/** Says whom closing affects. A timed-out student may have a submission queued offline. */
export function describeClosing(results: TestResults): string {
  const working = describeWorkingCount(results.test.workingCount);
  if (results.participants.length === 0) {
    return `${working} Nobody else will be able to join.`;
  }
  const timedOut = describeTimedOutStudents(results);
  const students = timedOut ? `${working} ${timedOut} whose submission has not arrived.` : working;
  return `${students} They will be marked on the answers saved so far.`;
}

/** Says what deleting `test` loses. */
export function describeDeletion({ state, submittedCount, workingCount }: Test): string {
  if (state === 'draft') {
    return 'The draft and its tasks will be lost.';
  }
  const submissions =
    submittedCount === 0 ? 'any answers to it' : `its ${formatCount(submittedCount, 'submission')}`;
  const loss = `The test, its join code and ${submissions} will be lost.`;
  return workingCount === 0 ? loss : `${describeWorkingCount(workingCount)} ${loss}`;
}
