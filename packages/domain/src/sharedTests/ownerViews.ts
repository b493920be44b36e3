import { ApiError } from '../api/apiError';
import type { Participant, SubmissionDetail, TestResults } from '../schemas/results';
import { testSchema, type Test } from '../schemas/sharedTest';
import { formatOptionalTime } from '../time';
import { isAnswered } from './answers';
import type { ParticipationRecord, TestRecord, WithTasks } from './records';
import { calculateAveragePercent } from './resultsSummary';
import { getTestState, hasDeadlinePassed, isTestClosed } from './timing';

/** The part of a participation that a test's counts depend on. */
export interface ParticipationOutcome {
  startedAt: Date;
  submission: { score: number } | null;
}

function getParticipantStatus(test: TestRecord, startedAt: Date, now: Date): Participant['status'] {
  if (isTestClosed(test, now)) {
    return 'not-submitted';
  }
  return hasDeadlinePassed(test, startedAt, now) ? 'timed-out' : 'working';
}

function toParticipant(
  test: TestRecord,
  participation: ParticipationRecord,
  now: Date
): Participant {
  const { userId, displayName, startedAt, savedAnswers } = participation;
  return {
    userId,
    displayName,
    startedAt: startedAt.toISOString(),
    answeredCount: Object.values(savedAnswers).filter(isAnswered).length,
    status: getParticipantStatus(test, startedAt, now),
  };
}

export function toTest(
  test: TestRecord,
  outcomes: readonly ParticipationOutcome[],
  now: Date
): Test {
  const submissions = outcomes.flatMap(({ submission }) => submission ?? []);
  const workingOutcomes = outcomes.filter(
    ({ submission, startedAt }) =>
      submission === null && getParticipantStatus(test, startedAt, now) === 'working'
  );
  // Parsing drops the record's internal fields.
  return testSchema.parse({
    ...test,
    state: getTestState(test, now),
    createdAt: test.createdAt.toISOString(),
    openUntil: formatOptionalTime(test.openUntil),
    closesAt: formatOptionalTime(test.closesAt),
    submittedCount: submissions.length,
    workingCount: workingOutcomes.length,
    averagePercent: calculateAveragePercent(submissions, test.count),
  } satisfies Test);
}

export function toTestResults(
  test: WithTasks<TestRecord>,
  participations: readonly ParticipationRecord[],
  now: Date
): TestResults {
  return {
    test: toTest(test, participations, now),
    tasks: test.tasks.map(({ id, topic }) => ({ id, topic })),
    submissions: participations.flatMap(({ submission }) => submission ?? []),
    participants: participations
      .filter(({ submission }) => submission === null)
      .map(participation => toParticipant(test, participation, now)),
  };
}

export function toSubmissionDetail(
  participation: WithTasks<ParticipationRecord> | undefined
): SubmissionDetail {
  if (!participation?.submission) {
    throw new ApiError('SUBMISSION_NOT_FOUND', 'The test has no submission with this ID');
  }
  return { submission: participation.submission, tasks: participation.tasks };
}
