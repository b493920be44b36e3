import type { NetworkStatus } from '@dry-run/frontend/src/services/networkStatus';

export const browserNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    function notifyListener(): void {
      listener(navigator.onLine);
    }
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
