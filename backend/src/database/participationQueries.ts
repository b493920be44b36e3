import type {
  AnswersByTaskId,
  ParticipationOutcome,
  ParticipationRecord,
  Submission,
  TestRecord,
  WithTasks,
} from '@dry-run/domain';
import { and, eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';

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

const selectWithTest = definePreparedQuery('select_test_and_participation', executor =>
  executor
    .select({ test: testRecordColumns, participation: recordColumns })
    .from(tests)
    .leftJoin(participations, HAS_KEY)
    .where(eq(tests.id, sql.placeholder('testId')))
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

export async function insertParticipation(
  executor: Executor,
  participation: ParticipationWithTasks
): Promise<void> {
  await executor.insert(participations).values(participation);
}

export async function findTestAndParticipation(
  executor: Executor,
  key: ParticipationKey
): Promise<{ test?: TestRecord; participation?: ParticipationRecord | null }> {
  const [row] = await selectWithTest(executor).execute(key);
  return row ?? {};
}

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

export async function storeSubmission(
  transaction: Executor,
  submission: Submission
): Promise<void> {
  await transaction
    .update(participations)
    .set({ submission, isDiagnosisPending: false })
    .where(eq(participations.id, submission.id));
}
