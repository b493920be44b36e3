import { diagnoseAnswer, isAnswerCorrect, type GeneratedTask } from '@dry-run/engine';

import type { GradedAnswer, Submission } from '../schemas/submission';
import { countSecondsBetween, getEarlierTime } from '../time';
import { isAnswered } from './answers';
import type { AnswersByTaskId, ParticipationRecord, TestRecord, WithTasks } from './records';
import { calculateDeadline, isTestClosed } from './timing';

type Delivery = Pick<
  Submission,
  'attemptId' | 'durationSec' | 'submittedAt' | 'endedBy' | 'lateSec'
>;

function gradeAnswer(task: GeneratedTask, given: string): GradedAnswer {
  return { taskId: task.id, given, correct: isAnswerCorrect(task, given), misconceptionId: null };
}

/** Fills in each `misconceptionId`. It costs far more than grading, so it is a separate step. */
export function diagnoseSubmission(
  submission: Submission,
  tasks: readonly GeneratedTask[]
): Submission {
  const answers = submission.answers.map(answer => {
    const task = tasks.find(({ id }) => id === answer.taskId);
    const diagnosis = task && diagnoseAnswer(task, answer.given);
    return { ...answer, misconceptionId: diagnosis?.misconceptionId ?? null };
  });
  return { ...submission, answers };
}

/** Grades `givenAnswers` against the participant's own stored tasks. Unanswered is wrong. */
export function gradeParticipation(
  { id, testId, userId, displayName, tasks }: WithTasks<ParticipationRecord>,
  givenAnswers: AnswersByTaskId,
  delivery: Delivery
): Submission {
  const answers = tasks.map(task => gradeAnswer(task, givenAnswers[task.id] ?? ''));
  const score = answers.filter(answer => answer.correct).length;
  return { id, testId, userId, displayName, score, total: tasks.length, answers, ...delivery };
}

/**
 * Returns the submission to store for a participant of a closed test who saved answers and never
 * submitted, or null for any other participant.
 */
export function gradeAtClosing(
  test: TestRecord,
  participation: WithTasks<ParticipationRecord>,
  now: Date
): Submission | null {
  const { savedAnswers, startedAt, submission } = participation;
  const isPending = submission === null && Object.values(savedAnswers).some(isAnswered);
  if (!isPending || test.closesAt === null || !isTestClosed(test, now)) {
    return null;
  }
  const endedAt = getEarlierTime(test.closesAt, calculateDeadline(test, startedAt));
  return gradeParticipation(participation, savedAnswers, {
    attemptId: null,
    durationSec: countSecondsBetween(startedAt, endedAt),
    submittedAt: test.closesAt.toISOString(),
    endedBy: 'closing',
    lateSec: 0,
  });
}
