import { SECOND_MS, type Test, type TestResults } from '@dry-run/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '../../../services/services';
import { callWithToken } from '../../session/callWithToken';
import { cacheTest, getTestKey } from '../testCache';

const POLLING_INTERVAL_MS = 4 * SECOND_MS;

function canResultsChange(results: TestResults | undefined): boolean {
  return results?.test.state === 'open' || results?.isDiagnosisPending === true;
}

/** Polls while the results can change, the screen is focused and the app is in the foreground. */
export function useResults(test: Test): UseQueryResult<TestResults> {
  const { apiClient } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...getTestKey(test), 'results'],
    queryFn: async ({ client, signal }) => {
      const results = await callWithToken(test.ownerId, token =>
        apiClient.getResults(token, test.id)
      );
      // The response is also how the other screens learn that the test has closed by itself.
      if (!signal.aborted) {
        cacheTest(client, results.test);
      }
      return results;
    },
    refetchInterval: ({ state }) => canResultsChange(state.data) && POLLING_INTERVAL_MS,
    enabled: isFocused,
  });
}
