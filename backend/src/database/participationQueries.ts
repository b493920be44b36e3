import type {
  AnswersByTaskId,
  ParticipationOutcome,
  ParticipationRecord,
  Submission,
  WithTasks,
} from '@dry-run/domain';
import { and, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';

import { defineBatchedQuery } from './batchedQuery';
import type { Executor } from './connection';
import { definePreparedQuery } from './preparedQuery';
import { participations, tests } from './tables';
import { testRecordColumns } from './testQueries';

export type ParticipationKey = Pick<ParticipationRecord, 'testId' | 'userId'>;
type ParticipationWithTasks = WithTasks<ParticipationRecord>;

const { sequenceNumber, score, isDiagnosisPending, tasks, ...recordColumns } =
  getTableColumns(participations);
export const columnsWithTasks = { ...recordColumns, tasks };
const HAS_KEY = and(
  eq(participations.testId, sql.placeholder('testId')),
  eq(participations.userId, sql.placeholder('userId'))
);

const selectWithTest = definePreparedQuery('select_tests_and_participations', executor =>
  executor
    .select({ test: testRecordColumns, participation: recordColumns })
    .from(tests)
    .leftJoin(
      participations,
      and(
        eq(participations.testId, tests.id),
        eq(participations.userId, sql`ANY(${sql.placeholder('userIds')})`)
      )
    )
    .where(eq(tests.id, sql`ANY(${sql.placeholder('testIds')})`))
);
const selectWithTasks = definePreparedQuery('select_participation', executor =>
  executor.select(columnsWithTasks).from(participations).where(HAS_KEY)
);
const selectForUpdate = definePreparedQuery('lock_participation', executor =>
  executor.select(columnsWithTasks).from(participations).where(HAS_KEY).for('no key update')
);
const selectDisplayNames = definePreparedQuery('select_display_names', executor =>
  executor
    .select({ displayNames: sql<string[] | null>`json_agg(${participations.displayName})` })
    .from(participations)
    .where(eq(participations.testId, sql.placeholder('testId')))
);
const updateSavedAnswers = definePreparedQuery('update_saved_answers', executor =>
  executor
    .update(participations)
    .set({
      savedAnswers: sql`${participations.savedAnswers} || ${sql.placeholder('answers')}`,
      savedRevision: sql`${sql.placeholder('revision')}`,
    })
    .where(
      and(
        HAS_KEY,
        isNull(participations.submission),
        eq(participations.savedRevision, sql.placeholder('savedRevision'))
      )
    )
);
const updateSubmission = definePreparedQuery('update_submission', executor =>
  executor
    .update(participations)
    .set({ submission: sql`${sql.placeholder('submission')}`, isDiagnosisPending: true })
    .where(HAS_KEY)
);
const insertRow = definePreparedQuery('insert_participation', executor =>
  executor.insert(participations).values({
    id: sql.placeholder('id'),
    testId: sql.placeholder('testId'),
    userId: sql.placeholder('userId'),
    displayName: sql.placeholder('displayName'),
    startedAt: sql.placeholder('startedAt'),
    tasks: sql.placeholder('tasks'),
    savedAnswers: sql.placeholder('savedAnswers'),
    savedRevision: sql.placeholder('savedRevision'),
  })
);

export async function insertParticipation(
  executor: Executor,
  participation: Omit<ParticipationWithTasks, 'submission'>
): Promise<void> {
  await insertRow(executor).execute(participation);
}

export const findTestAndParticipation = defineBatchedQuery(
  (database, keys: readonly ParticipationKey[]) =>
    selectWithTest(database).execute({
      testIds: keys.map(key => key.testId),
      userIds: keys.map(key => key.userId),
    }),
  (rows, { testId, userId }) => {
    // PostgreSQL accepts a UUID in either case and returns it in lower case.
    const testRows = rows.filter(row => row.test.id === testId.toLowerCase());
    const userRow = testRows.find(row => row.participation?.userId === userId);
    return { test: testRows[0]?.test, participation: userRow?.participation };
  }
);

export async function findParticipationWithTasks(
  executor: Executor,
  key: ParticipationKey
): Promise<ParticipationWithTasks | undefined> {
  const [row] = await selectWithTasks(executor).execute(key);
  return row;
}

export async function findParticipationById(
  executor: Executor,
  testId: string,
  participationId: string
): Promise<ParticipationWithTasks | undefined> {
  const [row] = await executor
    .select(columnsWithTasks)
    .from(participations)
    .where(and(eq(participations.testId, testId), eq(participations.id, participationId)));
  return row;
}

/** Reads a participation and blocks its saves and submissions until the transaction ends. */
export async function lockParticipation(
  transaction: Executor,
  key: ParticipationKey
): Promise<ParticipationWithTasks | undefined> {
  const [row] = await selectForUpdate(transaction).execute(key);
  return row;
}

export function listParticipations(
  executor: Executor,
  testId: string
): Promise<ParticipationRecord[]> {
  return executor
    .select(recordColumns)
    .from(participations)
    .where(eq(participations.testId, testId))
    .orderBy(sequenceNumber);
}

export async function listDisplayNames(executor: Executor, testId: string): Promise<string[]> {
  const [row] = await selectDisplayNames(executor).execute({ testId });
  return row?.displayNames ?? [];
}

export async function listOutcomesByTestId(
  executor: Executor,
  testIds: string[]
): Promise<Map<string, ParticipationOutcome[]>> {
  const rows = await executor
    .select({ testId: participations.testId, startedAt: participations.startedAt, score })
    .from(participations)
    .where(inArray(participations.testId, testIds));
  const outcomes = new Map<string, ParticipationOutcome[]>(testIds.map(testId => [testId, []]));
  for (const row of rows) {
    const submission = row.score === null ? null : { score: row.score };
    outcomes.get(row.testId)?.push({ startedAt: row.startedAt, submission });
  }
  return outcomes;
}

/**
 * Merges `answers` into the saved ones atomically. Returns false if a submission is stored or the
 * stored revision is no longer `savedRevision`.
 */
export async function mergeSavedAnswers(
  executor: Executor,
  { testId, userId, savedRevision }: ParticipationRecord,
  answers: AnswersByTaskId,
  revision = savedRevision
): Promise<boolean> {
  const params = { testId, userId, savedRevision, answers, revision };
  const result = await updateSavedAnswers(executor).execute(params);
  return result.rowCount === 1;
}

export async function storeUndiagnosedSubmission(
  transaction: Executor,
  submission: Submission
): Promise<void> {
  const { testId, userId } = submission;
  await updateSubmission(transaction).execute({ testId, userId, submission });
}
