import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../../services/services';
import { endSession, useSession } from '../../session/sessionStore';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { apiClient, tokenStore } = useServices();
  const { token } = useSession();
  return useMutation({
    mutationFn: async () => {
      await endSession(tokenStore);
      if (token !== null) {
        // Signing out works offline: a token that is not revoked has no copy left, and expires.
        apiClient.signOut(token).catch(() => undefined);
      }
    },
  });
}
