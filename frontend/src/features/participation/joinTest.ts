import {
  hasErrorCode,
  type ApiClient,
  type Participation,
  type TestPreview,
} from '@dry-run/domain';
import { randomUUID } from 'expo-crypto';

import { callWithToken } from '../session/callWithToken';
import { markMissingOnServer, rejectIfMissing, restartParticipation } from './missingParticipation';
import { findParticipation, saveParticipation, updateParticipation } from './participationStore';
import { createStoredParticipation } from './participationTransitions';
import {
  isUnsent,
  needsSync,
  type ParticipationKey,
  type StoredParticipation,
} from './storedParticipation';

export type CodeLookup = { kind: 'new'; test: TestPreview } | { kind: 'joined'; testId: string };

/**
 * Keeps unsent answers to the same tasks. A finished test is fetched and recorded again, since
 * entering its code is how a student gets back an attempt that they deleted.
 */
async function storeParticipation(ownerId: string, remote: Participation): Promise<void> {
  const fetched = createStoredParticipation(remote, { ownerId, attemptId: randomUUID() });
  const stored = findParticipation(fetched);
  if (!stored) {
    await saveParticipation(fetched);
  } else if (stored.isMissingOnServer) {
    // A revealed attempt stays in History, so the restarted one needs its own `attemptId`.
    await saveParticipation(needsSync(stored) ? restartParticipation(stored, remote) : fetched);
  } else if (!isUnsent(stored)) {
    const { tasks, revealState, wasAddedToHistory } = fetched;
    await saveParticipation({ ...stored, tasks, revealState, wasAddedToHistory });
  }
}

export async function fetchParticipation(
  apiClient: ApiClient,
  key: ParticipationKey
): Promise<void> {
  const remote = await callWithToken(key.ownerId, token =>
    apiClient.getParticipation(token, key.testId)
  );
  await storeParticipation(key.ownerId, remote);
}

/** Stores and returns the participation, if its owner has started the test on any phone. */
async function restoreParticipation(
  apiClient: ApiClient,
  key: ParticipationKey
): Promise<StoredParticipation | undefined> {
  try {
    await fetchParticipation(apiClient, key);
  } catch (error) {
    if (hasErrorCode(error, 'PARTICIPATION_NOT_FOUND')) {
      await updateParticipation(key, markMissingOnServer);
    } else if (!hasErrorCode(error, 'UNAUTHENTICATED')) {
      throw error;
    }
  }
  return findParticipation(key);
}

/** Rejects with TEST_CLOSED only if `ownerId` did not take part. */
export async function lookUpJoinCode(
  apiClient: ApiClient,
  ownerId: string,
  joinCode: string
): Promise<CodeLookup> {
  try {
    const test = await apiClient.getTestByCode(joinCode);
    const stored = await restoreParticipation(apiClient, { ownerId, testId: test.id });
    const hasJoined = stored !== undefined && !stored.isMissingOnServer;
    return hasJoined ? { kind: 'joined', testId: test.id } : { kind: 'new', test };
  } catch (error) {
    const testId = hasErrorCode(error, 'TEST_CLOSED') ? error.details.id : undefined;
    if (testId !== undefined && (await restoreParticipation(apiClient, { ownerId, testId }))) {
      await updateParticipation({ ownerId, testId }, rejectIfMissing);
      return { kind: 'joined', testId };
    }
    throw error;
  }
}

/** Starts the student's timer. After a lost response, a second call resumes. */
export async function startTest(
  apiClient: ApiClient,
  { ownerId, testId }: ParticipationKey,
  displayName: string
): Promise<void> {
  const remote = await callWithToken(ownerId, token =>
    apiClient.joinTest(token, testId, { displayName })
  );
  await storeParticipation(ownerId, remote);
}
