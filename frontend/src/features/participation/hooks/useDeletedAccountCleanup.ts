import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../../services/services';
import { sessionStore } from '../../session/sessionStore';
import { deleteAccountData } from '../deleteAccountData';

/** If signing in again gives an email a new `userId`, the server has deleted the previous one. */
export function useDeletedAccountCleanup(): void {
  const { database } = useServices();
  const { mutate: deleteData } = useMutation({
    mutationFn: (userId: string) => deleteAccountData(database, userId),
  });

  useEffect(
    () =>
      sessionStore.subscribe(({ account }, { account: previous }) => {
        if (previous && account?.email === previous.email && account.userId !== previous.userId) {
          deleteData(previous.userId);
        }
      }),
    [deleteData]
  );
}
