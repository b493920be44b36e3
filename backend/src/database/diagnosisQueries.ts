import type { Submission, WithTasks } from '@dry-run/domain';
import { and, eq, sql } from 'drizzle-orm';

import type { Executor } from './connection';
import { definePreparedQuery } from './preparedQuery';
import { participations } from './tables';

const IS_UNDIAGNOSED = eq(participations.isDiagnosisPending, true);
const HAS_SUBMISSION_ID = eq(participations.id, sql.placeholder('submissionId'));

const selectUndiagnosed = definePreparedQuery('select_undiagnosed_submission', executor =>
  executor
    .select({ submission: participations.submission, tasks: participations.tasks })
    .from(participations)
    .where(and(HAS_SUBMISSION_ID, IS_UNDIAGNOSED))
);
const updateDiagnosis = definePreparedQuery('update_diagnosis', executor =>
  executor
    .update(participations)
    .set({ submission: sql`${sql.placeholder('submission')}`, isDiagnosisPending: false })
    .where(
      and(
        HAS_SUBMISSION_ID,
        eq(sql`${participations.submission} ->> 'endedBy'`, sql.placeholder('endedBy'))
      )
    )
);

export async function listUndiagnosedIds(executor: Executor, testId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: participations.id })
    .from(participations)
    .where(and(eq(participations.testId, testId), IS_UNDIAGNOSED));
  return rows.map(row => row.id);
}

export async function findUndiagnosedSubmission(
  executor: Executor,
  submissionId: string
): Promise<WithTasks<{ submission: Submission }> | undefined> {
  const [row] = await selectUndiagnosed(executor).execute({ submissionId });
  return row?.submission ? { submission: row.submission, tasks: row.tasks } : undefined;
}

/**
 * Has no effect if the student's own submission has replaced a grade from closing in the meantime.
 * That is the only possible replacement, and it changes `endedBy`.
 */
export async function storeDiagnosis(executor: Executor, submission: Submission): Promise<void> {
  const { id: submissionId, endedBy } = submission;
  await updateDiagnosis(executor).execute({ submissionId, endedBy, submission });
}
