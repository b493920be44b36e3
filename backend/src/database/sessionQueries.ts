import { eq, lte, sql } from 'drizzle-orm';

import type { Executor } from './connection';
import { definePreparedQuery } from './preparedQuery';
import { sessions } from './tables';

type SessionRow = typeof sessions.$inferSelect;

const selectSession = definePreparedQuery('select_session', executor =>
  executor
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
);

export async function insertSession(executor: Executor, session: SessionRow): Promise<void> {
  await executor.insert(sessions).values(session);
}

export async function findSession(
  executor: Executor,
  tokenHash: string
): Promise<SessionRow | undefined> {
  const [session] = await selectSession(executor).execute({ tokenHash });
  return session;
}

export async function updateSessionUse(
  executor: Executor,
  tokenHash: string,
  lastUsedAt: Date
): Promise<void> {
  await executor.update(sessions).set({ lastUsedAt }).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(executor: Executor, tokenHash: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSessionsUnusedSince(executor: Executor, cutoff: Date): Promise<void> {
  await executor.delete(sessions).where(lte(sessions.lastUsedAt, cutoff));
}
