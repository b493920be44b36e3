import { hasErrorCode, type ApiClient, type VisibleTasks } from '@dry-run/domain';

import type { Database } from '../../services/database';
import { callWithToken } from '../session/callWithToken';
import { fetchParticipation } from './joinTest';
import { markMissingOnServer } from './missingParticipation';
import { findParticipation, patchParticipation, updateParticipation } from './participationStore';
import {
  createSubmissionRequest,
  markRevealed,
  settleSubmission,
} from './participationTransitions';
import { recordAttempt } from './recordAttempt';
import {
  needsSync,
  REJECTION_CODES,
  type ParticipationKey,
  type StoredParticipation,
} from './storedParticipation';
import { syncRunningTest } from './syncRunningTest';

interface SyncContext {
  apiClient: ApiClient;
  database: Database;
  onHistoryChange: () => Promise<void>;
}

/** Without `visibleTasks`, records only what the phone already has. */
async function updateHistory(
  { database, onHistoryChange }: SyncContext,
  key: ParticipationKey,
  visibleTasks?: VisibleTasks
): Promise<void> {
  await database.runTransaction(async transaction => {
    const participation = findParticipation(key);
    if (participation) {
      const hiddenTasks = { isRevealed: false, tasks: participation.tasks } as const;
      await recordAttempt(transaction, participation, visibleTasks ?? hiddenTasks);
    }
  });
  await patchParticipation(key, { wasAddedToHistory: true });
  await onHistoryChange();
}

/** History is written first, so a reveal that is interrupted is repeated. */
async function applyVisibleTasks(
  context: SyncContext,
  key: ParticipationKey,
  visibleTasks: VisibleTasks
): Promise<void> {
  await updateHistory(context, key, visibleTasks);
  if (visibleTasks.isRevealed) {
    await updateParticipation(key, markRevealed);
  } else {
    await patchParticipation(key, { revealState: 'hidden' });
  }
}

async function fetchOutcome(context: SyncContext, key: ParticipationKey): Promise<void> {
  try {
    const remote = await callWithToken(key.ownerId, token =>
      context.apiClient.getParticipation(token, key.testId)
    );
    await updateParticipation(key, current => ({
      ...settleSubmission(current, remote.submission, current.rejectionCode),
      title: remote.title,
    }));
    await applyVisibleTasks(context, key, remote);
  } catch (error) {
    if (!hasErrorCode(error, 'TEST_NOT_FOUND')) {
      throw error;
    }
    await updateHistory(context, key);
    await patchParticipation(key, { revealState: 'unavailable' });
  }
}

async function deliverSubmission(context: SyncContext, queued: StoredParticipation): Promise<void> {
  if (!queued.wasAddedToHistory) {
    // A database failure must not prevent delivery. The write is repeated, and reported, after it.
    await updateHistory(context, queued).catch(() => undefined);
  }
  try {
    const receipt = await callWithToken(queued.ownerId, token =>
      context.apiClient.submitTest(token, queued.testId, createSubmissionRequest(queued))
    );
    await updateParticipation(queued, current =>
      settleSubmission(current, receipt.submission, null)
    );
    await applyVisibleTasks(context, queued, receipt);
  } catch (error) {
    if (!hasErrorCode(error, ...REJECTION_CODES)) {
      throw error;
    }
    await updateParticipation(queued, current =>
      settleSubmission(current, error.details.submission ?? null, error.code)
    );
    await fetchOutcome(context, queued);
  }
}

/** The student may have started again, with other tasks, without this phone seeing the response. */
async function fetchRestartedParticipation(
  { apiClient }: SyncContext,
  key: ParticipationKey
): Promise<void> {
  try {
    await fetchParticipation(apiClient, key);
  } catch (error) {
    // The pending steps reject the submission of a deleted test.
    if (!hasErrorCode(error, 'TEST_NOT_FOUND')) {
      throw error;
    }
  }
}

async function runPendingSteps(context: SyncContext, key: ParticipationKey): Promise<void> {
  const initial = findParticipation(key);
  if (initial?.status === 'running') {
    await syncRunningTest(context.apiClient, initial);
  }
  const participation = findParticipation(key);
  if (!participation || participation.status === 'running') {
    return;
  }
  if (participation.status === 'queued') {
    await deliverSubmission(context, participation);
  } else if (needsSync(participation)) {
    await fetchOutcome(context, key);
  }
}

/**
 * Runs the pending steps of a participation: saves its answers, submits it, then fetches the
 * revealed answers. It is safe to repeat after any failure. Calls for one key must not overlap.
 */
export async function syncParticipation(
  context: SyncContext,
  key: ParticipationKey
): Promise<void> {
  try {
    if (findParticipation(key)?.isMissingOnServer) {
      await fetchRestartedParticipation(context, key);
    }
    await runPendingSteps(context, key);
  } catch (error) {
    if (hasErrorCode(error, 'PARTICIPATION_NOT_FOUND')) {
      await updateParticipation(key, markMissingOnServer);
    }
    throw error;
  }
}
