// Transitions of a participation that the server has lost, as it does when a dump is restored.

import type { Participation } from '@dry-run/domain';

import {
  createStoredParticipation,
  mergeRemoteProgress,
  queueSubmission,
  settleSubmission,
} from './participationTransitions';
import { isUnsent, type StoredParticipation } from './storedParticipation';
import { hasTimerExpired } from './testTimer';

/** Queues the submission if the timer has expired, since the server cannot confirm the timeout. */
export function markMissingOnServer(participation: StoredParticipation): StoredParticipation {
  const missing = { ...participation, isMissingOnServer: true };
  return hasTimerExpired(missing.timer) ? queueSubmission(missing, 'timeout') : missing;
}

/**
 * Replaces `missing` with `remote`, which the student has started since. The answers and a queued
 * submission are kept only if the tasks are equal: with shuffle on, a new `userId` changes them.
 */
export function restartParticipation(
  missing: StoredParticipation,
  remote: Participation
): StoredParticipation {
  const { ownerId, attemptId, status, taskIndex, endedBy, durationSec } = missing;
  const restarted = createStoredParticipation(remote, { ownerId, attemptId });
  if (JSON.stringify(restarted.tasks) !== JSON.stringify(missing.tasks)) {
    return restarted;
  }
  const { answers, unsavedTaskIds } = mergeRemoteProgress(missing, remote);
  const resumed = { ...restarted, taskIndex, answers, unsavedTaskIds };
  return status === 'queued' ? { ...resumed, status, endedBy, durationSec } : resumed;
}

/** A closed test cannot be started again, so unsent work that the server has lost is rejected. */
export function rejectIfMissing(participation: StoredParticipation): StoredParticipation {
  if (!participation.isMissingOnServer || !isUnsent(participation)) {
    return participation;
  }
  return { ...settleSubmission(participation, null, 'TEST_CLOSED'), revealState: 'unavailable' };
}
