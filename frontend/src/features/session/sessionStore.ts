import { z } from 'zod';
import { createStore, useStore } from 'zustand';

import type { TokenStore } from '../../services/tokenStore';
import { createPersistentStore } from '../../storage/createPersistentStore';
import { LOCAL_OWNER_ID } from './ownerId';

const accountSchema = z.object({ userId: z.string(), email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export interface SessionState {
  account: Account | null;
  /** Null with an account when the token has expired: its data stays visible until sign-out. */
  token: string | null;
}

const accountStore = createPersistentStore(
  'account',
  z.object({ account: accountSchema.nullable().default(null) })
);

/** The account and its token change in one update, so no reader pairs one with another's token. */
export const sessionStore = createStore<SessionState>(() => ({ account: null, token: null }));

export async function loadSession(tokenStore: TokenStore): Promise<void> {
  await accountStore.loadState();
  const { account } = accountStore.getState();
  // An unreadable token, as after a restore from another phone's backup, only requires sign-in.
  const token = account && (await tokenStore.readToken().catch(() => null));
  sessionStore.setState({ account, token });
}

export async function startSession(
  tokenStore: TokenStore,
  account: Account,
  token: string
): Promise<void> {
  // In this order, a crash between the writes never leaves an account with another's token.
  await tokenStore.deleteToken();
  await accountStore.updateState(() => ({ account }));
  await tokenStore.writeToken(token);
  sessionStore.setState({ account, token });
}

export async function endSession(tokenStore: TokenStore): Promise<void> {
  await tokenStore.deleteToken();
  await accountStore.updateState(() => ({ account: null }));
  sessionStore.setState({ account: null, token: null });
}

/** Drops `token` after the server has refused it, unless a newer sign-in has replaced it. */
export function expireToken(token: string): void {
  if (sessionStore.getState().token === token) {
    sessionStore.setState({ token: null });
  }
}

export function useSession(): SessionState {
  return useStore(sessionStore);
}

export function getOwnerId({ account }: SessionState): string {
  return account?.userId ?? LOCAL_OWNER_ID;
}

export function useOwnerId(): string {
  return useStore(sessionStore, getOwnerId);
}
