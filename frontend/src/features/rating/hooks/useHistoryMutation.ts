import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { SqlTransaction } from '../../../services/database';
import { useServices } from '../../../services/services';
import { HISTORY_QUERY_KEY } from '../../attempts/hooks/useHistoryQuery';
import { useOwnerId } from '../../session/sessionStore';
import { recomputeRatings } from '../ratingQueries';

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

/** Changes the current owner's history and recomputes their rating, in one transaction. */
export function useHistoryMutation<Variables = void>(
  writeChange: (transaction: SqlTransaction, ownerId: string, variables: Variables) => Promise<void>
): UseMutationResult<void, Error, Variables> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const ownerId = useOwnerId();
  return useMutation({
    mutationFn: variables =>
      database.runTransaction(async transaction => {
        await writeChange(transaction, ownerId, variables);
        await recomputeRatings(transaction, ownerId);
      }),
    onSuccess: () => invalidateHistory(queryClient),
  });
}
