import { createUnauthenticatedError } from '@dry-run/domain';
import { eq } from 'drizzle-orm';
import assert from 'node:assert';

import type { Executor } from './connection';
import { users } from './tables';

/** Returns the ID of the user with `email`, who is created if necessary. */
export async function upsertUser(executor: Executor, email: string, now: Date): Promise<string> {
  const [user] = await executor
    .insert(users)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  assert(user, 'The upsert of a user returned no row');
  return user.id;
}

/** Serializes one user's transactions. Throws UNAUTHENTICATED if the account was just deleted. */
export async function lockUser(transaction: Executor, userId: string): Promise<void> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (rows.length === 0) {
    throw createUnauthenticatedError();
  }
}

/** Cascades to the user's sessions, tests, participations and rating. */
export async function deleteUser(executor: Executor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}
