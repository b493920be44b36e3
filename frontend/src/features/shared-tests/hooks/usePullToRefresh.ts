import { useState } from 'react';

interface PullToRefresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Unlike the query's `isRefetching`, `isRefreshing` ignores polls and other background reloads. */
export function usePullToRefresh({ refetch }: { refetch: () => Promise<unknown> }): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: () => void refreshQuery() };
}
