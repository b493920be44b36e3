import type { Participation } from '../schemas/participation';
import type { TestPreview } from '../schemas/sharedTest';
import {
  studentSubmissionSchema,
  type StudentSubmission,
  type Submission,
  type SubmissionReceipt,
  type TaskAnswer,
} from '../schemas/submission';
import { studentTaskSchema, type VisibleTasks } from '../schemas/task';
import { countSecondsBetween, formatOptionalTime } from '../time';
import { assertPublishedTest, createTestClosedError } from './access';
import { mergeAnswers } from './answers';
import type { ParticipationRecord, TestRecord, WithTasks } from './records';
import { calculateRemainingSec, canStartTest, getTestState, isTestClosed } from './timing';

type ParticipationWithTasks = WithTasks<ParticipationRecord>;

/** Without shuffle, one student's answers are the whole class's key, so they wait for closing. */
function areAnswersRevealed(test: TestRecord, submission: Submission | null, now: Date): boolean {
  return isTestClosed(test, now) || (test.shuffle && submission !== null);
}

function selectVisibleTasks(
  test: TestRecord,
  { tasks, submission }: ParticipationWithTasks,
  now: Date
): VisibleTasks {
  if (areAnswersRevealed(test, submission, now)) {
    return { isRevealed: true, tasks };
  }
  // Parsing drops every field that the schema does not list.
  return { isRevealed: false, tasks: tasks.map(task => studentTaskSchema.parse(task)) };
}

function listCurrentAnswers({
  tasks,
  savedAnswers,
  submission,
}: ParticipationWithTasks): TaskAnswer[] {
  const answers = mergeAnswers(savedAnswers, submission?.answers ?? []);
  return tasks.flatMap(({ id }) => {
    const given = answers[id];
    return given === undefined ? [] : [{ taskId: id, given }];
  });
}

export function toStudentSubmission(
  test: TestRecord,
  submission: Submission,
  now: Date
): StudentSubmission {
  const isRevealed = areAnswersRevealed(test, submission, now);
  const answers = submission.answers.map(({ taskId, given, correct }) =>
    isRevealed ? { taskId, given, correct } : { taskId, given }
  );
  return studentSubmissionSchema.parse({ ...submission, answers });
}

/** Returns what a join code leads to, or throws TEST_NOT_FOUND or TEST_CLOSED. */
export function previewTest(test: TestRecord | undefined, now: Date): TestPreview {
  assertPublishedTest(test);
  if (!canStartTest(test, now)) {
    throw createTestClosedError(test);
  }
  const { id, title, topics, langs, count, timeLimitMin } = test;
  const openUntil = formatOptionalTime(test.openUntil);
  return { id, title, topics, langs, count, timeLimitMin, openUntil, state: 'open' };
}

export function toParticipation(
  test: TestRecord,
  participation: ParticipationWithTasks,
  now: Date
): Participation {
  const { displayName, startedAt, submission } = participation;
  return {
    testId: test.id,
    title: test.title,
    state: getTestState(test, now),
    timeLimitMin: test.timeLimitMin,
    shuffle: test.shuffle,
    displayName,
    startedAt: startedAt.toISOString(),
    elapsedSec: countSecondsBetween(startedAt, now),
    remainingSec: calculateRemainingSec(test, startedAt, now),
    answers: listCurrentAnswers(participation),
    submission: submission && toStudentSubmission(test, submission, now),
    ...selectVisibleTasks(test, participation, now),
  };
}

export function toSubmissionReceipt(
  test: TestRecord,
  participation: ParticipationWithTasks & { submission: Submission },
  now: Date
): SubmissionReceipt {
  return {
    submission: toStudentSubmission(test, participation.submission, now),
    ...selectVisibleTasks(test, participation, now),
  };
}
