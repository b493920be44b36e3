import { SECOND_MS, type Test } from '@dry-run/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '../../../services/services';
import { callWithToken } from '../../session/callWithToken';
import { useOwnerId } from '../../session/sessionStore';
import { getTestListKey } from '../testCache';

const POLLING_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Loads the account's tests, and reloads them on focus once they are `staleTimeMs` old. Polls while
 * any is open, because it can close by itself.
 */
export function useTests(staleTimeMs = 0): UseQueryResult<Test[]> {
  const { apiClient } = useServices();
  const ownerId = useOwnerId();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: getTestListKey(ownerId),
    queryFn: async () => {
      const { tests } = await callWithToken(ownerId, token => apiClient.listTests(token));
      return tests;
    },
    staleTime: staleTimeMs,
    refetchInterval: ({ state }) =>
      state.data?.some(test => test.state === 'open') && POLLING_INTERVAL_MS,
    enabled: isFocused,
  });
}
