import {
  givenAnswerSchema,
  mergeAnswers,
  studentTaskSchema,
  type Participation,
  type SaveReceipt,
  type StudentSubmission,
  type SubmissionRequest,
  type TaskAnswer,
} from '@dry-run/domain';

import { listUncountedAnswers } from './givenAnswers';
import type { RejectionCode, StoredParticipation } from './storedParticipation';
import { advanceTimer, createTimer, getElapsedSec, hasTimerExpired } from './testTimer';

function getInitialStatus({ state, submission }: Participation): StoredParticipation['status'] {
  if (submission?.attemptId) {
    return 'delivered';
  }
  return state === 'closed' ? 'rejected' : 'running';
}

export function createStoredParticipation(
  remote: Participation,
  ids: Pick<StoredParticipation, 'ownerId' | 'attemptId'>
): StoredParticipation {
  const status = getInitialStatus(remote);
  return {
    ...ids,
    testId: remote.testId,
    title: remote.title,
    timeLimitMin: remote.timeLimitMin,
    startedAt: remote.startedAt,
    status,
    tasks: remote.tasks.map(task => studentTaskSchema.parse(task)),
    taskIndex: 0,
    answers: mergeAnswers({}, remote.answers),
    unsavedTaskIds: [],
    revision: 0,
    isMissingOnServer: false,
    timer: createTimer(remote),
    durationSec: 0,
    rejectionCode: status === 'rejected' ? 'TEST_CLOSED' : null,
    submission: remote.submission,
    revealState: 'unknown',
    wasAddedToHistory: false,
    isOutcomeSeen: false,
  };
}

export function listUnsavedAnswers({ answers, unsavedTaskIds }: StoredParticipation): TaskAnswer[] {
  return unsavedTaskIds.map(taskId => ({ taskId, given: answers[taskId] ?? '' }));
}

/** The server refuses a whole submission for one such character, like half of an emoji. */
function removeUnstorableCharacters(text: string): string {
  return [...text].filter(character => givenAnswerSchema.safeParse(character).success).join('');
}

export function changeAnswer(
  participation: StoredParticipation,
  { taskId, given }: TaskAnswer
): StoredParticipation {
  if (participation.status !== 'running' || hasTimerExpired(participation.timer)) {
    return participation;
  }
  return {
    ...participation,
    answers: { ...participation.answers, [taskId]: removeUnstorableCharacters(given) },
    unsavedTaskIds: [...new Set([...participation.unsavedTaskIds, taskId])],
  };
}

/** An answer that changed again during the request stays unsaved. */
export function confirmSavedAnswers(
  participation: StoredParticipation,
  sentAnswers: readonly TaskAnswer[],
  { remainingSec }: SaveReceipt
): StoredParticipation {
  const { answers, unsavedTaskIds, timer } = participation;
  const savedAnswers = mergeAnswers({}, sentAnswers);
  return {
    ...participation,
    unsavedTaskIds: unsavedTaskIds.filter(taskId => answers[taskId] !== savedAnswers[taskId]),
    timer: createTimer({ elapsedSec: getElapsedSec(timer), remainingSec }),
  };
}

/** Marks as unsaved the confirmed answers that `remote` lacks, as it does after a database restore. */
function markLostAnswers(
  participation: StoredParticipation,
  remote: Participation
): StoredParticipation {
  const { answers, unsavedTaskIds } = participation;
  const remoteAnswers = mergeAnswers({}, remote.answers);
  const lostTaskIds = Object.keys(answers).filter(taskId => !(taskId in remoteAnswers));
  return { ...participation, unsavedTaskIds: [...new Set([...unsavedTaskIds, ...lostTaskIds])] };
}

/** Takes the server's time and the answers from the student's other phones; unsaved ones win. */
export function mergeRemoteProgress(
  participation: StoredParticipation,
  remote: Participation
): StoredParticipation {
  const local = markLostAnswers(participation, remote);
  return {
    ...local,
    title: remote.title,
    answers: mergeAnswers({}, [...remote.answers, ...listUnsavedAnswers(local)]),
    timer: createTimer(remote),
  };
}

export function checkpointTimer(participation: StoredParticipation): StoredParticipation {
  return { ...participation, timer: advanceTimer(participation.timer) };
}

export function queueSubmission(
  participation: StoredParticipation,
  endedBy: 'student' | 'timeout'
): StoredParticipation {
  const { status, timer, timeLimitMin } = participation;
  if (status !== 'running') {
    return participation;
  }
  const maxDurationSec = timeLimitMin === 0 ? Infinity : timeLimitMin * 60;
  const durationSec = Math.min(Math.round(getElapsedSec(timer)), maxDurationSec);
  return { ...participation, status: 'queued', endedBy, durationSec };
}

/**
 * A student submits every answer that they reviewed. A timeout sends only the unsaved ones, so an
 * idle phone cannot overwrite newer answers from another.
 */
export function createSubmissionRequest(participation: StoredParticipation): SubmissionRequest {
  const { attemptId, durationSec, endedBy } = participation;
  const answers =
    endedBy === 'student'
      ? Object.entries(participation.answers).map(([taskId, given]) => ({ taskId, given }))
      : listUnsavedAnswers(participation);
  return { attemptId, durationSec, endedBy, answers };
}

/** A refusal that carries this phone's own submission follows a lost response, so it is a success. */
export function settleSubmission(
  participation: StoredParticipation,
  submission: StudentSubmission | null,
  refusalCode: RejectionCode | null
): StoredParticipation {
  const rejectionCode = submission?.attemptId === participation.attemptId ? null : refusalCode;
  const status = rejectionCode === null ? 'delivered' : 'rejected';
  return { ...participation, status, rejectionCode, submission, unsavedTaskIds: [] };
}

/** Drops what History now holds, since Android limits all of async-storage to 6 MB. */
export function markRevealed(participation: StoredParticipation): StoredParticipation {
  const revealed = { ...participation, revealState: 'revealed' } as const;
  const hasUncountedAnswers = listUncountedAnswers(participation).length > 0;
  return hasUncountedAnswers ? revealed : { ...revealed, tasks: [], answers: {} };
}
