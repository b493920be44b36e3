import {
  createTestAnswerId,
  MAX_TIME_LIMIT_MIN,
  MINUTE_MS,
  SECOND_MS,
  type StudentSubmission,
  type VisibleTasks,
} from '@dry-run/domain';
import { diagnoseAnswer, type GeneratedTask } from '@dry-run/engine';
import { addSeconds } from 'date-fns/addSeconds';

import type { SqlTransaction } from '../../services/database';
import { insertAnswer } from '../attempts/answerQueries';
import { listTopics, type AnsweredTask, type Attempt } from '../attempts/attempt';
import { findAttempt, saveAttempt } from '../attempts/attemptQueries';
import { insertTasks } from '../attempts/taskQueries';
import { recomputeRatings } from '../rating/ratingQueries';
import type { StoredParticipation } from './storedParticipation';

/** An untimed test's duration includes every break, so it can be days. */
const MAX_TIME_SPENT_MS = MAX_TIME_LIMIT_MIN * MINUTE_MS;

function createAttempt(participation: StoredParticipation, { tasks }: VisibleTasks): Attempt {
  const { attemptId, ownerId, testId, title, startedAt, submission } = participation;
  const { durationSec } = submission ?? participation;
  return {
    id: attemptId,
    ownerId,
    mode: 'test',
    state: 'finished',
    testId,
    title,
    topics: listTopics(tasks),
    taskCount: tasks.length,
    correctCount: submission?.score ?? null,
    durationMs: durationSec * SECOND_MS,
    startedAt,
    finishedAt: addSeconds(startedAt, durationSec).toISOString(),
  };
}

/** The verdict is the server's. Its time is too, so that every phone orders the answer alike. */
function createAnswer(
  submission: StudentSubmission,
  task: GeneratedTask,
  taskIndex: number
): AnsweredTask {
  const gradedAnswer = submission.answers.find(answer => answer.taskId === task.id);
  const given = gradedAnswer?.given.trim() ?? '';
  const correct = gradedAnswer?.correct ?? false;
  const diagnosis = correct ? null : diagnoseAnswer(task, given);
  const timeSpentMs = Math.min(submission.durationSec * SECOND_MS, MAX_TIME_SPENT_MS);
  return {
    id: createTestAnswerId(submission.testId, task.id),
    task,
    taskIndex,
    given,
    correct,
    misconceptionId: diagnosis?.misconceptionId ?? null,
    ms: Math.round(timeSpentMs / submission.total),
    recordedAt: submission.submittedAt,
  };
}

/**
 * Inserts or updates the test's attempt in History, with tasks and answers once they are revealed.
 * Does nothing if the student has deleted the attempt or reset their progress.
 */
export async function recordAttempt(
  transaction: SqlTransaction,
  participation: StoredParticipation,
  visibleTasks: VisibleTasks
): Promise<void> {
  const { attemptId, ownerId, submission, wasAddedToHistory } = participation;
  if (wasAddedToHistory && (await findAttempt(transaction, ownerId, attemptId)) === null) {
    return;
  }
  const attempt = createAttempt(participation, visibleTasks);
  await saveAttempt(transaction, attempt);
  if (!visibleTasks.isRevealed || submission === null) {
    return;
  }
  await insertTasks(transaction, attemptId, visibleTasks.tasks);
  for (const [taskIndex, task] of visibleTasks.tasks.entries()) {
    await insertAnswer(transaction, attempt, createAnswer(submission, task, taskIndex));
  }
  await recomputeRatings(transaction, ownerId);
}
