import { and, eq, lt } from 'drizzle-orm';

import type { Executor } from './connection';
import { paperVariants } from './tables';

export type VariantRow = typeof paperVariants.$inferSelect;

/** Lists the stored variants whose index is below `variantCount`, in index order. */
export function listVariants(
  executor: Executor,
  testId: string,
  variantCount: number
): Promise<VariantRow[]> {
  return executor
    .select()
    .from(paperVariants)
    .where(and(eq(paperVariants.testId, testId), lt(paperVariants.variantIndex, variantCount)))
    .orderBy(paperVariants.variantIndex);
}

/** Keeps any variant that a concurrent request has stored first. */
export async function insertVariants(executor: Executor, rows: VariantRow[]): Promise<void> {
  await executor.insert(paperVariants).values(rows).onConflictDoNothing();
}

export async function deleteVariants(executor: Executor, testId: string): Promise<void> {
  await executor.delete(paperVariants).where(eq(paperVariants.testId, testId));
}
