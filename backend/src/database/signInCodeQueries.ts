import { eq, lte, sql } from 'drizzle-orm';
import assert from 'node:assert';

import type { Executor } from './connection';
import { definePreparedQuery } from './preparedQuery';
import { signInCodes } from './tables';

type SignInCodeRow = typeof signInCodes.$inferSelect;

const selectCodes = definePreparedQuery('select_sign_in_codes', executor =>
  executor
    .select()
    .from(signInCodes)
    .where(eq(signInCodes.emailHash, sql.placeholder('emailHash')))
    .orderBy(signInCodes.id)
);
const insertRow = definePreparedQuery('insert_sign_in_code', executor =>
  executor
    .insert(signInCodes)
    .values({
      emailHash: sql.placeholder('emailHash'),
      requestedAt: sql.placeholder('requestedAt'),
    })
    .returning({ id: signInCodes.id })
);
const deleteOld = definePreparedQuery('delete_old_sign_in_codes', executor =>
  executor.delete(signInCodes).where(lte(signInCodes.requestedAt, sql.placeholder('cutoff')))
);

/** Returns an address's codes, oldest first. The lock is advisory because there may be no row. */
export async function lockSignInCodes(
  transaction: Executor,
  emailHash: string
): Promise<SignInCodeRow[]> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${emailHash}))`);
  return selectCodes(transaction).execute({ emailHash });
}

export async function insertSignInCode(
  executor: Executor,
  emailHash: string,
  requestedAt: Date
): Promise<number> {
  const [row] = await insertRow(executor).execute({ emailHash, requestedAt });
  assert(row, 'The insert of a sign-in code returned no row');
  return row.id;
}

export async function updateSignInCode(
  executor: Executor,
  codeId: number,
  changes: Partial<Pick<SignInCodeRow, 'codeHash' | 'tryCount' | 'isUsed'>>
): Promise<void> {
  await executor.update(signInCodes).set(changes).where(eq(signInCodes.id, codeId));
}

export async function deleteSignInCode(executor: Executor, codeId: number): Promise<void> {
  await executor.delete(signInCodes).where(eq(signInCodes.id, codeId));
}

export async function deleteSignInCodesUpTo(executor: Executor, cutoff: Date): Promise<void> {
  await deleteOld(executor).execute({ cutoff });
}
