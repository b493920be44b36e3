import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkStatus } from '../networkStatus';

const UNKNOWN_STATE: NetworkState = {};

/**
 * An unknown state counts as connected, so that requests are tried. `isInternetReachable` is not
 * used: Android reports false on a school network that blocks its connectivity check.
 */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const systemNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    let isInitialStateNeeded = true;
    const subscription = addNetworkStateListener(state => {
      isInitialStateNeeded = false;
      listener(isConnected(state));
    });
    void getNetworkStateAsync()
      .catch(() => UNKNOWN_STATE)
      .then(state => {
        if (isInitialStateNeeded) {
          listener(isConnected(state));
        }
      });
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
