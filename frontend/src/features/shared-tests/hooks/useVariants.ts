import type { ApiClient, Test, VariantList } from '@dry-run/domain';
import type { GeneratedTask } from '@dry-run/engine';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '../../../services/services';
import { callWithToken } from '../../session/callWithToken';
import { getTestKey } from '../testCache';

interface VariantsQuery {
  queryKey: QueryKey;
  queryFn: () => Promise<VariantList>;
  staleTime: number;
}

/** The key holds every setting that the tasks depend on, so a response never becomes stale. */
export function createVariantsQuery(
  apiClient: ApiClient,
  test: Test,
  variantCount: number
): VariantsQuery {
  const { topics, langs, count, difficulty } = test;
  return {
    queryKey: [...getTestKey(test), 'variants', { topics, langs, count, difficulty, variantCount }],
    queryFn: () =>
      callWithToken(test.ownerId, token => apiClient.getVariants(token, test.id, variantCount)),
    staleTime: Infinity,
  };
}

function getFirstVariantTasks({ variants }: VariantList): GeneratedTask[] {
  return variants[0]?.tasks ?? [];
}

/** Loads the test's own tasks with their answers, in the order that the results use. */
export function useTestTasks(test: Test): UseQueryResult<GeneratedTask[]> {
  const { apiClient } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    ...createVariantsQuery(apiClient, test, 1),
    select: getFirstVariantTasks,
    enabled: isFocused,
  });
}
