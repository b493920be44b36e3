import { assertOwnedTest, type Caller, type VariantList } from '@dry-run/domain';
import { isDeepStrictEqual } from 'node:util';

import { runTransaction } from '../database/connection';
import {
  findTestWithTasks,
  lockTestWithTasks,
  type TestWithVariantKey,
} from '../database/testQueries';
import { insertVariants, listVariants, type VariantRow } from '../database/variantQueries';
import type { ServiceContext } from './serviceContext';

/** Stores nothing if the test is deleted, or its tasks change, during the generation. */
async function generateAndStoreVariants(
  { database, engineJobs }: ServiceContext,
  test: TestWithVariantKey,
  variantIndexes: number[]
): Promise<void> {
  const rows: VariantRow[] = [];
  // One job at a time, so that a student's job never queues behind all of the variants.
  for (const variantIndex of variantIndexes) {
    const tasks = await engineJobs.generatePaperTasks({ test, variantIndex });
    rows.push({ testId: test.id, variantIndex, tasks });
  }
  await runTransaction(database, async transaction => {
    const lockedTest = await lockTestWithTasks(transaction, test.id);
    if (isDeepStrictEqual(lockedTest?.tasks, test.tasks)) {
      await insertVariants(transaction, rows);
    }
  });
}

/** Returns only stored variants, so that a later release's templates cannot change them. */
export async function getVariants(
  context: ServiceContext,
  caller: Caller,
  testId: string,
  variantCount: number
): Promise<VariantList> {
  const test = await findTestWithTasks(context.database, testId);
  assertOwnedTest(test, caller.userId);
  const rows = await listVariants(context.database, testId, variantCount);
  const missingIndexes = Array.from({ length: variantCount }, (_, index) => index).filter(
    index => !rows.some(row => row.variantIndex === index)
  );
  if (missingIndexes.length > 0) {
    await generateAndStoreVariants(context, test, missingIndexes);
    return getVariants(context, caller, testId, variantCount);
  }
  return { variants: rows.map(({ tasks }) => ({ tasks })) };
}
