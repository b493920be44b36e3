import type { Session } from '@dry-run/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../../../services/services';
import { hasAttempts } from '../../attempts/attemptQueries';
import { moveLocalDisplayName } from '../../preferences/profileStore';
import { LOCAL_OWNER_ID } from '../../session/ownerId';
import { startSession } from '../../session/sessionStore';

/** Exchanges the code that was sent to `email` for a session. */
export function useSignIn(
  email: string
): UseMutationResult<{ hasLocalPractice: boolean }, Error, string> {
  const { apiClient, database, tokenStore } = useServices();
  // A code works once, so a retry after a storage failure reuses the session that it gave.
  const verifiedSession = useRef<Session | null>(null);

  return useMutation({
    mutationFn: async code => {
      verifiedSession.current ??= await apiClient.verifySignInCode({ email, code });
      const { userId, token } = verifiedSession.current;
      const hasLocalPractice = await hasAttempts(database, LOCAL_OWNER_ID);
      // With local practice, the import step first asks whether the local data is this user's.
      if (!hasLocalPractice) {
        await moveLocalDisplayName(userId);
      }
      await startSession(tokenStore, { userId, email }, token);
      return { hasLocalPractice };
    },
  });
}
