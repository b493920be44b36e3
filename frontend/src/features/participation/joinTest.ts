import {
  hasErrorCode,
  type ApiClient,
  type Participation,
  type TestPreview,
} from '@dry-run/domain';
import { randomUUID } from 'expo-crypto';

import { callWithToken } from '../session/callWithToken';
import { findParticipation, saveParticipation } from './participationStore';
import { createStoredParticipation } from './participationTransitions';
import { isUnsent, type ParticipationKey } from './storedParticipation';

export type CodeLookup = { kind: 'new'; test: TestPreview } | { kind: 'joined'; testId: string };

/**
 * Never replaces unsent work. A finished test is fetched and recorded again, since entering its
 * code is how a student gets back an attempt that they deleted.
 */
async function storeParticipation(ownerId: string, remote: Participation): Promise<void> {
  const fetched = createStoredParticipation(remote, { ownerId, attemptId: randomUUID() });
  const stored = findParticipation(fetched);
  if (!stored) {
    await saveParticipation(fetched);
  } else if (!isUnsent(stored)) {
    const { tasks, revealState, wasAddedToHistory } = fetched;
    await saveParticipation({ ...stored, tasks, revealState, wasAddedToHistory });
  }
}

/** Returns true, with the participation stored, if its owner has started the test on any phone. */
async function restoreParticipation(apiClient: ApiClient, key: ParticipationKey): Promise<boolean> {
  try {
    const remote = await callWithToken(key.ownerId, token =>
      apiClient.getParticipation(token, key.testId)
    );
    await storeParticipation(key.ownerId, remote);
  } catch (error) {
    if (!hasErrorCode(error, 'PARTICIPATION_NOT_FOUND', 'UNAUTHENTICATED')) {
      throw error;
    }
  }
  return findParticipation(key) !== undefined;
}

/** Rejects with TEST_CLOSED only if `ownerId` did not take part. */
export async function lookUpJoinCode(
  apiClient: ApiClient,
  ownerId: string,
  joinCode: string
): Promise<CodeLookup> {
  try {
    const test = await apiClient.getTestByCode(joinCode);
    const hasJoined = await restoreParticipation(apiClient, { ownerId, testId: test.id });
    return hasJoined ? { kind: 'joined', testId: test.id } : { kind: 'new', test };
  } catch (error) {
    const testId = hasErrorCode(error, 'TEST_CLOSED') ? error.details.id : undefined;
    if (testId !== undefined && (await restoreParticipation(apiClient, { ownerId, testId }))) {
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
