import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '../../../services/services';
import type { Attempt } from '../../attempts/attempt';
import { ATTEMPT_PAGE_SIZE, listAttempts } from '../../attempts/attemptQueries';
import { HISTORY_QUERY_KEY } from '../../attempts/hooks/useHistoryQuery';
import { useOwnerId } from '../../session/sessionStore';
import { groupAttemptsByDay, type HistoryRow } from '../historyRows';

export function useAttemptPages(): UseInfiniteQueryResult<HistoryRow[]> {
  const { database } = useServices();
  const ownerId = useOwnerId();
  return useInfiniteQuery({
    queryKey: [...HISTORY_QUERY_KEY, ownerId, 'attempts'],
    queryFn: ({ pageParam }) => listAttempts(database, ownerId, pageParam),
    initialPageParam: null as Attempt | null,
    getNextPageParam: page => page[ATTEMPT_PAGE_SIZE - 1],
    select: ({ pages }) => groupAttemptsByDay(pages.flat(), new Date()),
    subscribed: useIsFocused(),
  });
}
