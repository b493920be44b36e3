import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { NetworkStatus } from './services/networkStatus';

// With networkMode 'always', local queries run offline, and a request fails instead of pausing.
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Returns a client whose queries refetch on reconnect and on return to the foreground. */
export function useAppQueryClient(networkStatus: NetworkStatus): QueryClient {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => networkStatus.subscribe(isConnected => onlineManager.setOnline(isConnected)),
    [networkStatus]
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active')
    );
    return () => subscription.remove();
  }, []);

  return queryClient;
}
