import {
  onlineManager,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../../../services/services';
import { deleteAccountData } from '../../participation/accountData';
import { saveProfile } from '../../preferences/profileStore';
import { callWithToken } from '../../session/callWithToken';
import { endSession } from '../../session/sessionStore';

type DeletionScope = 'server-and-phone' | 'phone';

export function useDeleteAccount(userId: string): UseMutationResult<void, Error, DeletionScope> {
  const services = useServices();
  const queryClient = useQueryClient();
  // The request revokes the token, so a retry after a storage failure must not repeat it.
  const isDeletedOnServer = useRef(false);

  async function deleteOnServer(): Promise<void> {
    // Offline, the request cannot reach the server, and the user may decide to keep the account.
    if (onlineManager.isOnline()) {
      await saveProfile(userId, { hasRequestedDeletion: true });
    }
    await callWithToken(userId, token => services.apiClient.deleteAccount(token));
    isDeletedOnServer.current = true;
  }

  return useMutation({
    mutationFn: async scope => {
      if (scope === 'server-and-phone' && !isDeletedOnServer.current) {
        await deleteOnServer();
      }
      await deleteAccountData(services, userId);
      await endSession(services.tokenStore);
      queryClient.removeQueries({ predicate: query => query.queryKey.includes(userId) });
    },
  });
}
