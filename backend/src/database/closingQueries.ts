import type { ParticipationRecord, Submission, WithTasks } from '@dry-run/domain';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';

import type { Executor } from './connection';
import { columnsWithTasks, type ParticipationKey } from './participationQueries';
import { participations } from './tables';

const IS_UNGRADED = and(isNull(participations.submission), ne(participations.savedAnswers, {}));

/** Lists the participants who have saved answers but no submission. */
export function listUngradedKeys(
  executor: Executor,
  testIds: string[]
): Promise<ParticipationKey[]> {
  const { testId, userId } = participations;
  return executor
    .select({ testId, userId })
    .from(participations)
    .where(and(inArray(testId, testIds), IS_UNGRADED));
}

/** Locks in ID order, so that concurrent requests cannot deadlock. */
export function lockUngradedParticipations(
  transaction: Executor,
  testId: string,
  userIds: string[]
): Promise<WithTasks<ParticipationRecord>[]> {
  return transaction
    .select(columnsWithTasks)
    .from(participations)
    .where(
      and(eq(participations.testId, testId), inArray(participations.userId, userIds), IS_UNGRADED)
    )
    .orderBy(participations.id)
    .for('no key update');
}

export async function storeUndiagnosedSubmissions(
  transaction: Executor,
  submissions: readonly Submission[]
): Promise<void> {
  await transaction
    .update(participations)
    .set({ submission: sql`graded.value`, isDiagnosisPending: true })
    .from(sql`jsonb_array_elements(${JSON.stringify(submissions)}::jsonb) AS graded`)
    .where(eq(participations.id, sql`(graded.value ->> 'id')::uuid`));
}
