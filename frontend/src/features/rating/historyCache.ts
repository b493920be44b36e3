import type { QueryClient } from '@tanstack/react-query';

import { HISTORY_QUERY_KEY } from '../attempts/hooks/useHistoryQuery';

export const RATING_SYNC_QUERY_KEY = ['rating-sync'];

/** Cancels first, because a query without data ignores an invalidation during its first fetch. */
export async function refetchHistory(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: HISTORY_QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
}

/** Refreshes the screens that show history, and starts a rating sync in the background. */
export function invalidateHistory(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: RATING_SYNC_QUERY_KEY });
  return refetchHistory(queryClient);
}
