import type { CodeRequest } from '@dry-run/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../../services/services';

export function useRequestCode(): UseMutationResult<void, Error, CodeRequest> {
  const { apiClient } = useServices();
  return useMutation({ mutationFn: request => apiClient.requestSignInCode(request) });
}
