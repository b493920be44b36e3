import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { SqlReader } from '../../../services/database';
import { useServices } from '../../../services/services';
import { useOwnerId } from '../../session/sessionStore';

/** The prefix of every query that reads the phone's database. */
export const HISTORY_QUERY_KEY = ['history'];

/**
 * Reads the current owner's data from the phone's database. A screen out of view does not refetch
 * until it regains focus, so recording an answer does not rerun the queries of Home and History.
 */
export function useHistoryQuery<Data>(
  key: QueryKey,
  readData: (reader: SqlReader, ownerId: string) => Promise<Data>
): UseQueryResult<Data> {
  const { database } = useServices();
  const ownerId = useOwnerId();
  return useQuery({
    queryKey: [...HISTORY_QUERY_KEY, ownerId, ...key],
    queryFn: () => readData(database, ownerId),
    subscribed: useIsFocused(),
  });
}
