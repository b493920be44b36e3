import { hasErrorCode, type ApiClient } from '@dry-run/domain';

import { callWithToken } from '../session/callWithToken';
import { patchParticipation, updateParticipation } from './participationStore';
import {
  checkpointTimer,
  confirmSavedAnswers,
  listUnsavedAnswers,
  mergeRemoteProgress,
  queueSubmission,
} from './participationTransitions';
import { REJECTION_CODES, type StoredParticipation } from './storedParticipation';
import { hasTimerExpired } from './testTimer';

/** Queues the submission of a test that takes no more answers; its response says what counts. */
function endTest(participation: StoredParticipation): Promise<void> {
  return updateParticipation(participation, current => queueSubmission(current, 'timeout'));
}

async function saveAnswers(
  apiClient: ApiClient,
  participation: StoredParticipation
): Promise<void> {
  const answers = listUnsavedAnswers(participation);
  const revision = participation.revision + 1;
  // Not awaited, so that storage cannot delay the request. A lost write only costs a conflict.
  void patchParticipation(participation, { revision });
  const receipt = await callWithToken(participation.ownerId, token =>
    apiClient.saveAnswers(token, participation.testId, { answers, revision })
  );
  if (receipt.conflictingRevision !== undefined) {
    // Another phone of the student has used this revision.
    return saveAnswers(apiClient, { ...participation, revision: receipt.conflictingRevision });
  }
  await updateParticipation(participation, current =>
    confirmSavedAnswers(current, answers, receipt)
  );
}

async function fetchProgress(
  apiClient: ApiClient,
  participation: StoredParticipation
): Promise<void> {
  const remote = await callWithToken(participation.ownerId, token =>
    apiClient.getParticipation(token, participation.testId)
  );
  if (remote.state === 'closed' || remote.submission !== null) {
    await endTest(participation);
  } else {
    await updateParticipation(participation, current => mergeRemoteProgress(current, remote));
  }
}

/**
 * Sends one request, whose response replaces the timer. Queues the submission if the server says
 * that the time is up, or if the timer was already at zero and the server cannot be asked.
 */
export async function syncRunningTest(
  apiClient: ApiClient,
  participation: StoredParticipation
): Promise<void> {
  const wasExpired = hasTimerExpired(participation.timer);
  const sendRequest = participation.unsavedTaskIds.length > 0 ? saveAnswers : fetchProgress;
  try {
    await sendRequest(apiClient, participation);
  } catch (error) {
    if (wasExpired || hasErrorCode(error, 'TIME_EXPIRED', ...REJECTION_CODES)) {
      return endTest(participation);
    }
    // Stores the time used, so that a relaunch with the clock set back does not return it.
    await updateParticipation(participation, checkpointTimer);
    throw error;
  }
  await updateParticipation(participation, current =>
    hasTimerExpired(current.timer) ? queueSubmission(current, 'timeout') : current
  );
}
