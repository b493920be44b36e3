import {
  assertCodeRequestAllowed,
  assertSessionActive,
  createInvalidCodeError,
  isSignInCodeUsable,
  type Caller,
  type CodeVerification,
  type Session,
} from '@dry-run/domain';

import { generateId, hashText } from './fakeRandom';
import type { FakeStore } from './fakeStore';

/** The ID is derived from the address, so an account's data on the phone survives a reload. */
export function deriveUserId(email: string): string {
  return `user-${hashText(email)}`;
}

export function createSession(store: FakeStore, email: string, now: Date): Session {
  let userId = deriveUserId(email);
  while (store.deletedUserIds.has(userId)) {
    userId = deriveUserId(userId);
  }
  const session = { token: generateId(), userId };
  store.sessionsByToken.set(session.token, { userId: session.userId, lastUsedAt: now });
  return session;
}

export function issueSignInCode(
  store: FakeStore,
  { email, code }: CodeVerification,
  now: Date
): void {
  const earlierCodes = store.signInCodesByEmail.get(email) ?? [];
  assertCodeRequestAllowed(earlierCodes, now);
  const newCode = { code, requestedAt: now, tryCount: 0, isUsed: false };
  store.signInCodesByEmail.set(email, [...earlierCodes, newCode]);
}

export function verifySignInCode(
  store: FakeStore,
  { email, code }: CodeVerification,
  now: Date
): Session {
  const latestCode = store.signInCodesByEmail.get(email)?.at(-1);
  if (!latestCode || !isSignInCodeUsable(latestCode, now)) {
    throw createInvalidCodeError();
  }
  latestCode.tryCount += 1;
  latestCode.isUsed = latestCode.code === code;
  if (!latestCode.isUsed) {
    throw createInvalidCodeError();
  }
  return createSession(store, email, now);
}

export function authenticateToken(store: FakeStore, token: string, now: Date): Caller {
  const session = store.sessionsByToken.get(token);
  assertSessionActive(session, now);
  session.lastUsedAt = now;
  return { userId: session.userId, now };
}

function deleteWhere<Value>(map: Map<string, Value>, predicate: (value: Value) => boolean): void {
  for (const [key, value] of map) {
    if (predicate(value)) {
      map.delete(key);
    }
  }
}

export function deleteAccount(store: FakeStore, { userId }: Caller): void {
  deleteWhere(store.sessionsByToken, session => session.userId === userId);
  deleteWhere(store.testsById, test => test.ownerId === userId);
  store.participations = store.participations.filter(
    participation => participation.userId !== userId && store.testsById.has(participation.testId)
  );
  store.ratingsByUserId.delete(userId);
  store.deletedUserIds.add(userId);
}
