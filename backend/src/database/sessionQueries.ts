import { eq, lte, sql } from 'drizzle-orm';

import { defineBatchedQuery } from './batchedQuery';
import type { Executor } from './connection';
import { definePreparedQuery } from './preparedQuery';
import { sessions } from './tables';

type SessionRow = typeof sessions.$inferSelect;

const selectSessions = definePreparedQuery('select_sessions', executor =>
  executor
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql`ANY(${sql.placeholder('tokenHashes')})`))
);
const insertRow = definePreparedQuery('insert_session', executor =>
  executor.insert(sessions).values({
    tokenHash: sql.placeholder('tokenHash'),
    userId: sql.placeholder('userId'),
    lastUsedAt: sql.placeholder('lastUsedAt'),
  })
);
const deleteUnused = definePreparedQuery('delete_unused_sessions', executor =>
  executor.delete(sessions).where(lte(sessions.lastUsedAt, sql.placeholder('cutoff')))
);

export async function insertSession(executor: Executor, session: SessionRow): Promise<void> {
  await insertRow(executor).execute(session);
}

export const findSession = defineBatchedQuery(
  (database, tokenHashes: readonly string[]) => selectSessions(database).execute({ tokenHashes }),
  (rows, tokenHash) => rows.find(row => row.tokenHash === tokenHash)
);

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
  await deleteUnused(executor).execute({ cutoff });
}
