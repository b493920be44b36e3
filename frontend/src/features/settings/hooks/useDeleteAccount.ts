import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../../../services/services';
import { deleteAccountData } from '../../participation/deleteAccountData';
import { callWithToken } from '../../session/callWithToken';
import { endSession } from '../../session/sessionStore';

type DeletionScope = 'server-and-phone' | 'phone';

export function useDeleteAccount(userId: string): UseMutationResult<void, Error, DeletionScope> {
  const { apiClient, database, tokenStore } = useServices();
  const queryClient = useQueryClient();
  // The request revokes the token, so a retry after a storage failure must not repeat it.
  const isDeletedOnServer = useRef(false);

  return useMutation({
    mutationFn: async scope => {
      if (scope === 'server-and-phone' && !isDeletedOnServer.current) {
        await callWithToken(userId, token => apiClient.deleteAccount(token));
        isDeletedOnServer.current = true;
      }
      await deleteAccountData(database, userId);
      await endSession(tokenStore);
      queryClient.removeQueries({ predicate: query => query.queryKey.includes(userId) });
    },
  });
}
