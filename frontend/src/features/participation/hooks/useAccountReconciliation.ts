import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../../services/services';
import { profileStore } from '../../preferences/profileStore';
import { invalidateHistory } from '../../rating/historyCache';
import { sessionStore } from '../../session/sessionStore';
import { deleteAccountData, transferAccountData } from '../accountData';

/**
 * If signing in again gives an email a new `userId`, the server no longer has the previous one.
 * Its data is deleted only if this phone requested the deletion. Otherwise the data is transferred,
 * because restoring a database dump also removes accounts.
 */
export function useAccountReconciliation(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutate: reconcileAccount } = useMutation({
    mutationFn: ({ previousUserId, userId }: { previousUserId: string; userId: string }) =>
      profileStore.getState()[previousUserId]?.hasRequestedDeletion
        ? deleteAccountData(services, previousUserId)
        : transferAccountData(services, previousUserId, userId),
    onSettled: () => invalidateHistory(queryClient),
  });

  useEffect(
    () =>
      sessionStore.subscribe(({ account }, { account: previous }) => {
        if (previous && account?.email === previous.email && account.userId !== previous.userId) {
          reconcileAccount({ previousUserId: previous.userId, userId: account.userId });
        }
      }),
    [reconcileAccount]
  );
}
