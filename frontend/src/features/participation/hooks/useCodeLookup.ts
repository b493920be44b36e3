import { ApiError, JOIN_CODE_LENGTH, parseJoinCode } from '@dry-run/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../../services/services';
import { useOwnerId, useSession } from '../../session/sessionStore';
import { lookUpJoinCode, type CodeLookup } from '../joinTest';

/** Looks `code` up once it is complete, and again after a sign-in. */
export function useCodeLookup(code: string): UseQueryResult<CodeLookup> {
  const { apiClient } = useServices();
  const ownerId = useOwnerId();
  const isSignedIn = useSession().token !== null;
  return useQuery({
    queryKey: ['join-code', code, ownerId, isSignedIn],
    queryFn: () => {
      const joinCode = parseJoinCode(code);
      if (joinCode === null) {
        throw new ApiError('TEST_NOT_FOUND', `code "${code}" is not a valid join code`);
      }
      return lookUpJoinCode(apiClient, ownerId, joinCode);
    },
    enabled: code.length === JOIN_CODE_LENGTH,
    placeholderData: (previousLookup, previousQuery) =>
      previousQuery?.queryKey.includes(code) ? previousLookup : undefined,
    gcTime: 0,
  });
}
