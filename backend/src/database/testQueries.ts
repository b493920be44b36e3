import type { TestRecord, WithTasks } from '@dry-run/domain';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Executor } from './connection';
import { definePreparedQuery } from './preparedQuery';
import { tests } from './tables';

export type TestWithVariantKey = WithTasks<TestRecord> & { variantKey: string };

const { sequenceNumber, tasks, variantKey, ...testRecordColumns } = getTableColumns(tests);
export { testRecordColumns };
const columnsWithTasks = { ...testRecordColumns, tasks };
const HAS_TEST_ID = eq(tests.id, sql.placeholder('testId'));

const selectTest = definePreparedQuery('select_test', executor =>
  executor.select(testRecordColumns).from(tests).where(HAS_TEST_ID)
);
const selectWithTasks = definePreparedQuery('select_test_with_tasks', executor =>
  executor
    .select({ ...columnsWithTasks, variantKey })
    .from(tests)
    .where(HAS_TEST_ID)
);
const selectForUpdate = definePreparedQuery('lock_test', executor =>
  executor.select(testRecordColumns).from(tests).where(HAS_TEST_ID).for('no key update')
);
const selectWithTasksForUpdate = definePreparedQuery('lock_test_with_tasks', executor =>
  executor.select(columnsWithTasks).from(tests).where(HAS_TEST_ID).for('no key update')
);
const selectByJoinCode = definePreparedQuery('select_test_by_join_code', executor =>
  executor
    .select(testRecordColumns)
    .from(tests)
    .where(eq(tests.joinCode, sql.placeholder('joinCode')))
);

/** Returns false, and inserts nothing, if another test has the ID or the join code. */
export async function insertTest(
  executor: Executor,
  test: WithTasks<TestRecord>
): Promise<boolean> {
  const result = await executor.insert(tests).values(test).onConflictDoNothing();
  return result.rowCount === 1;
}

export async function findTest(
  executor: Executor,
  testId: string
): Promise<TestRecord | undefined> {
  const [test] = await selectTest(executor).execute({ testId });
  return test;
}

export async function findTestWithTasks(
  executor: Executor,
  testId: string
): Promise<TestWithVariantKey | undefined> {
  const [test] = await selectWithTasks(executor).execute({ testId });
  return test;
}

export async function findTestByJoinCode(
  executor: Executor,
  joinCode: string
): Promise<TestRecord | undefined> {
  const [test] = await selectByJoinCode(executor).execute({ joinCode });
  return test;
}

/** Reads a test and serializes the transactions that edit it or add a participant to it. */
export async function lockTest(
  transaction: Executor,
  testId: string
): Promise<TestRecord | undefined> {
  const [test] = await selectForUpdate(transaction).execute({ testId });
  return test;
}

export async function lockTestWithTasks(
  transaction: Executor,
  testId: string
): Promise<WithTasks<TestRecord> | undefined> {
  const [test] = await selectWithTasksForUpdate(transaction).execute({ testId });
  return test;
}

export function listOwnedTests(executor: Executor, ownerId: string): Promise<TestRecord[]> {
  return executor
    .select(testRecordColumns)
    .from(tests)
    .where(eq(tests.ownerId, ownerId))
    .orderBy(desc(sequenceNumber));
}

export function countOwnedTests(executor: Executor, ownerId: string): Promise<number> {
  return executor.$count(tests, eq(tests.ownerId, ownerId));
}

export async function updateTestRow(
  executor: Executor,
  testId: string,
  changes: Partial<WithTasks<TestRecord>>
): Promise<void> {
  await executor.update(tests).set(changes).where(eq(tests.id, testId));
}

/** Cascades to the test's participations and variants. */
export async function deleteTestRow(executor: Executor, testId: string): Promise<void> {
  await executor.delete(tests).where(eq(tests.id, testId));
}
