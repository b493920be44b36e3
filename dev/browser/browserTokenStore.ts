import type { TokenStore } from '@dry-run/frontend/src/services/tokenStore';

const TOKEN_KEY = 'sessionToken';

export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
