import { createUnauthenticatedError } from '@dry-run/domain';
import { eq, sql } from 'drizzle-orm';
import assert from 'node:assert';

import type { Executor } from './connection';
import { definePreparedQuery } from './preparedQuery';
import { users } from './tables';

const upsertRow = definePreparedQuery('upsert_user', executor =>
  executor
    .insert(users)
    .values({ email: sql.placeholder('email'), createdAt: sql.placeholder('now') })
    .onConflictDoUpdate({ target: users.email, set: { email: sql`excluded.email` } })
    .returning({ id: users.id })
);
const selectForUpdate = definePreparedQuery('lock_user', executor =>
  executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
);

/** Returns the ID of the user with `email`, who is created if necessary. */
export async function upsertUser(executor: Executor, email: string, now: Date): Promise<string> {
  const [user] = await upsertRow(executor).execute({ email, now });
  assert(user, 'The upsert of a user returned no row');
  return user.id;
}

/** Serializes one user's transactions. Throws UNAUTHENTICATED if the account was just deleted. */
export async function lockUser(transaction: Executor, userId: string): Promise<void> {
  const rows = await selectForUpdate(transaction).execute({ userId });
  if (rows.length === 0) {
    throw createUnauthenticatedError();
  }
}

/** Cascades to the user's sessions, tests, participations and rating. */
export async function deleteUser(executor: Executor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}
