import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../tokenStore';

const TOKEN_KEY = 'sessionToken';

/** The default accessibility would fail a request that starts just after the screen locks. */
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, STORE_OPTIONS),
  writeToken: token => SecureStore.setItemAsync(TOKEN_KEY, token, STORE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, STORE_OPTIONS),
};
