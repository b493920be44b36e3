import type { UseQueryResult } from '@tanstack/react-query';

import { useHistoryQuery } from '../../attempts/hooks/useHistoryQuery';
import { loadAttemptResult, type AttemptResult } from '../resultQueries';

export function useAttemptResult(attemptId: string): UseQueryResult<AttemptResult | null> {
  return useHistoryQuery(['result', attemptId], (reader, ownerId) =>
    loadAttemptResult(reader, ownerId, attemptId)
  );
}
