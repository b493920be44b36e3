import { ApiError, hasErrorCode } from '@dry-run/domain';

import { expireToken, sessionStore } from './sessionStore';

/**
 * Calls `sendRequest` with the token of `ownerId`, and never with another account's. Rejects with
 * UNAUTHENTICATED if that owner is not signed in, and expires a token that the server refuses.
 */
export async function callWithToken<Response>(
  ownerId: string,
  sendRequest: (token: string) => Promise<Response>
): Promise<Response> {
  const { account, token } = sessionStore.getState();
  if (token === null || account?.userId !== ownerId) {
    throw new ApiError('UNAUTHENTICATED', `ownerId "${ownerId}" has no token`);
  }
  try {
    return await sendRequest(token);
  } catch (error) {
    if (hasErrorCode(error, 'UNAUTHENTICATED')) {
      expireToken(token);
    }
    throw error;
  }
}
