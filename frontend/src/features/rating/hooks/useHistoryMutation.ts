import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { SqlTransaction } from '../../../services/database';
import { useServices } from '../../../services/services';
import { useOwnerId } from '../../session/sessionStore';
import { invalidateHistory } from '../historyCache';
import { recomputeRatings } from '../ratingQueries';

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
