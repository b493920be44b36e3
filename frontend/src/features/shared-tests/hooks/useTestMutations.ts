import { hasErrorCode, type Test, type TestSettings, type TestUpdate } from '@dry-run/domain';
import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '../../../services/services';
import { callWithToken } from '../../session/callWithToken';
import { useOwnerId } from '../../session/sessionStore';
import { cacheTest, cancelTestQueries, evictTest, getTestKey } from '../testCache';

async function cacheSavedTest(queryClient: QueryClient, test: Test): Promise<void> {
  await cancelTestQueries(queryClient, test);
  cacheTest(queryClient, test);
  void queryClient.invalidateQueries({ queryKey: getTestKey(test) });
}

/** Every call from one mounted form sends the same `id`, so a retry creates no second test. */
export function useCreateTest(): UseMutationResult<Test, Error, TestSettings> {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const ownerId = useOwnerId();
  const [id] = useState(() => randomUUID());
  return useMutation({
    mutationFn: settings =>
      callWithToken(ownerId, token => apiClient.createTest(token, { ...settings, id })),
    onSuccess: test => cacheSavedTest(queryClient, test),
  });
}

export function useUpdateTest({ id, ownerId }: Test): UseMutationResult<Test, Error, TestUpdate> {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: update => callWithToken(ownerId, token => apiClient.updateTest(token, id, update)),
    onSuccess: test => cacheSavedTest(queryClient, test),
  });
}

export function useDeleteTest(test: Test): UseMutationResult<void, Error, void> {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      try {
        await callWithToken(test.ownerId, token => apiClient.deleteTest(token, test.id));
      } catch (error) {
        // A retry after a lost response finds the test already deleted.
        if (!hasErrorCode(error, 'TEST_NOT_FOUND')) {
          throw error;
        }
      }
    },
    onSuccess: async () => {
      await cancelTestQueries(queryClient, test);
      evictTest(queryClient, test);
    },
  });
}
