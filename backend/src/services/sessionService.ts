import {
  addMilliseconds,
  assertSessionActive,
  MINUTE_MS,
  SESSION_IDLE_TIMEOUT_MS,
  type Session,
} from '@dry-run/domain';
import { randomBytes } from 'node:crypto';

import type { Database, Executor } from '../database/connection';
import * as queries from '../database/sessionQueries';
import { deleteUser, upsertUser } from '../database/userQueries';
import { hashToken } from './hashing';

const TOKEN_BYTE_COUNT = 32;
/** Use is recorded at most this often, which saves a write on most requests. */
const USE_RECORDING_INTERVAL_MS = 10 * MINUTE_MS;

/** Signs `email` in, creating its account on first use. */
export async function createSession(
  transaction: Executor,
  email: string,
  now: Date
): Promise<Session> {
  await queries.deleteSessionsUnusedSince(
    transaction,
    addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS)
  );
  const userId = await upsertUser(transaction, email, now);
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await queries.insertSession(transaction, {
    tokenHash: hashToken(token),
    userId,
    lastUsedAt: now,
  });
  return { token, userId };
}

/** Returns the ID of the token's user, or throws UNAUTHENTICATED. */
export async function authenticateToken(
  database: Database,
  token: string,
  now: Date
): Promise<string> {
  const session = token === '' ? undefined : await queries.findSession(database, hashToken(token));
  assertSessionActive(session, now);
  if (now >= addMilliseconds(session.lastUsedAt, USE_RECORDING_INTERVAL_MS)) {
    await queries.updateSessionUse(database, session.tokenHash, now);
  }
  return session.userId;
}

export function signOut(database: Database, token: string): Promise<void> {
  return queries.deleteSession(database, hashToken(token));
}

export function deleteAccount(database: Database, userId: string): Promise<void> {
  return deleteUser(database, userId);
}
