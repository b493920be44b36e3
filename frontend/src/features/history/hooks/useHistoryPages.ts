import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '../../../services/services';
import type { Attempt } from '../../attempts/attempt';
import { ATTEMPT_PAGE_SIZE } from '../../attempts/attemptQueries';
import { HISTORY_QUERY_KEY } from '../../attempts/hooks/useHistoryQuery';
import { useOwnerId } from '../../session/sessionStore';
import { loadHistoryPage, type HistoryPage } from '../historyQueries';

function mergePages({ pages }: InfiniteData<HistoryPage>): HistoryPage {
  return { rows: pages.flatMap(page => page.rows), report: pages[0]?.report ?? null };
}

/** Returns all loaded pages as one. */
export function useHistoryPages(): UseInfiniteQueryResult<HistoryPage> {
  const { database } = useServices();
  const ownerId = useOwnerId();
  return useInfiniteQuery({
    queryKey: [...HISTORY_QUERY_KEY, ownerId, 'pages'],
    queryFn: ({ pageParam }) => loadHistoryPage(database, ownerId, pageParam, new Date()),
    initialPageParam: null as Attempt | null,
    getNextPageParam: page => page.rows[ATTEMPT_PAGE_SIZE - 1]?.attempt,
    select: mergePages,
    subscribed: useIsFocused(),
  });
}
