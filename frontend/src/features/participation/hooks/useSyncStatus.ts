import { notifyManager, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import type { ParticipationKey } from '../storedParticipation';

interface SyncStatus {
  /** Why the last sync stopped, or null if it completed. */
  error: Error | null;
  isSyncing: boolean;
  requestSync: () => void;
}

export function getSyncQueryKey({ ownerId, testId }: ParticipationKey): QueryKey {
  return ['participation-sync', ownerId, testId];
}

/** Returns a function that starts a sync. Unlike `useSyncStatus`, it never causes a render. */
export function useSyncRequest({ ownerId, testId }: ParticipationKey): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () => void queryClient.invalidateQueries({ queryKey: getSyncQueryKey({ ownerId, testId }) }),
    [queryClient, ownerId, testId]
  );
}

/** Observes the query that `ParticipationSync` owns, without replacing its options. */
export function useSyncStatus({ ownerId, testId }: ParticipationKey): SyncStatus {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient]
  );
  const state = useSyncExternalStore(subscribe, () =>
    queryClient.getQueryState(getSyncQueryKey({ ownerId, testId }))
  );
  const requestSync = useSyncRequest({ ownerId, testId });
  return { error: state?.error ?? null, isSyncing: state?.fetchStatus === 'fetching', requestSync };
}
