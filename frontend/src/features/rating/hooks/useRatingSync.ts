import { hasErrorCode } from '@dry-run/domain';
import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useState } from 'react';

import { useServices } from '../../../services/services';
import { callWithToken } from '../../session/callWithToken';
import { sessionStore, useOwnerId, useSession } from '../../session/sessionStore';
import { getDeviceId } from '../deviceId';
import { RATING_SYNC_QUERY_KEY, refetchHistory } from '../historyCache';
import { applyAccountRating, createRatingUpload } from '../syncRating';

const MAX_RETRY_COUNT = 3;

/** A request can fail just after the reconnect event, and no second event follows. */
function shouldRetrySync(failureCount: number, error: Error): boolean {
  return (
    onlineManager.isOnline() &&
    hasErrorCode(error, 'NO_CONNECTION', 'TIMEOUT') &&
    failureCount < MAX_RETRY_COUNT
  );
}

/** Syncs on launch, sign-in, reconnect, return to the foreground and `invalidateHistory`. */
export function useRatingSync(): void {
  const { apiClient, database } = useServices();
  const queryClient = useQueryClient();
  const { token } = useSession();
  const ownerId = useOwnerId();
  // Each upload replaces the previous one, so they must reach the server in order.
  const [mutex] = useState(() => new Mutex());

  async function syncRating(): Promise<null> {
    const upload = await createRatingUpload(database, ownerId, await getDeviceId());
    const rating = await callWithToken(ownerId, ownerToken =>
      apiClient.uploadRating(ownerToken, upload)
    );
    // The account may have been deleted during the request.
    if (sessionStore.getState().account?.userId === ownerId) {
      await database.runTransaction(transaction =>
        applyAccountRating(transaction, ownerId, upload, rating)
      );
      await refetchHistory(queryClient);
    }
    return null;
  }

  useQuery({
    queryKey: [...RATING_SYNC_QUERY_KEY, ownerId],
    queryFn: () => mutex.runExclusive(syncRating),
    enabled: token !== null,
    retry: shouldRetrySync,
    // A query without data ignores an invalidation during its first fetch.
    initialData: null,
  });
}
