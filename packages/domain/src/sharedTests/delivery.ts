import { ApiError } from '../api/apiError';
import type { AnswerUpdate } from '../schemas/participation';
import type { Submission, SubmissionRequest, TaskAnswer } from '../schemas/submission';
import { countSecondsBetween } from '../time';
import { createTestClosedError } from './access';
import { assertKnownTaskIds, mergeAnswers } from './answers';
import { gradeAtClosing, gradeParticipation } from './grading';
import type { ParticipationRecord, TestRecord, WithTasks } from './records';
import { toStudentSubmission } from './studentViews';
import { calculateLateSec, hasDeadlinePassed, isTestClosed } from './timing';

/** Being graded at closing is not a first submission. */
function assertNotSubmitted(
  test: TestRecord,
  { submission }: ParticipationRecord,
  now: Date
): void {
  if (submission !== null && submission.endedBy !== 'closing') {
    throw new ApiError('ALREADY_SUBMITTED', 'This account has already submitted the test', {
      submission: toStudentSubmission(test, submission, now),
    });
  }
}

/** A grade reveals the answers, so it stands even if the test was read before its closing. */
function wasGradedBy({ submission }: ParticipationRecord, time: Date): boolean {
  return submission !== null && new Date(submission.submittedAt) <= time;
}

export function assertCanSaveAnswers(
  test: TestRecord,
  participation: ParticipationRecord,
  answers: readonly TaskAnswer[],
  now: Date
): void {
  assertNotSubmitted(test, participation, now);
  if (isTestClosed(test, now) || participation.submission !== null) {
    throw createTestClosedError(test);
  }
  const lateSec = calculateLateSec(test, participation.startedAt, now);
  if (lateSec > 0) {
    throw new ApiError('TIME_EXPIRED', `The participant's deadline passed ${lateSec} s ago`);
  }
  assertKnownTaskIds(test, answers);
}

/** A request that timed out on the client can still arrive, after a newer one. */
export function isUpdateStale(
  { savedRevision }: ParticipationRecord,
  { revision }: AnswerUpdate
): boolean {
  return revision !== undefined && revision <= savedRevision;
}

/**
 * Returns the submission to store, or throws the refusal. The arrival time `now` decides, so a
 * request that preceded `closesAt` replaces a grade that closing produced while it was queued.
 */
export function acceptSubmission(
  test: TestRecord,
  participation: WithTasks<ParticipationRecord>,
  request: SubmissionRequest,
  now: Date
): Submission {
  assertNotSubmitted(test, participation, now);
  if (isTestClosed(test, now) || wasGradedBy(participation, now)) {
    const counted = participation.submission ?? gradeAtClosing(test, participation, now);
    throw createTestClosedError(
      test,
      counted ? toStudentSubmission(test, counted, now) : undefined
    );
  }
  assertKnownTaskIds(test, request.answers);

  const { savedAnswers, startedAt } = participation;
  const isTimeout = hasDeadlinePassed(test, startedAt, now) && request.endedBy !== 'student';
  return gradeParticipation(participation, mergeAnswers(savedAnswers, request.answers), {
    attemptId: request.attemptId,
    durationSec: Math.min(Math.round(request.durationSec), countSecondsBetween(startedAt, now)),
    submittedAt: now.toISOString(),
    endedBy: isTimeout ? 'timeout' : 'student',
    lateSec: calculateLateSec(test, startedAt, now),
  });
}
