import { SECOND_MS } from '@dry-run/domain';

import { findUndiagnosedParticipation, storeDiagnosis } from '../database/closingQueries';
import type { ServiceContext } from './serviceContext';

/** Well below the app's 10-second timeout, which the same request's grading also counts toward. */
const DIAGNOSIS_TIME_LIMIT_MS = 2 * SECOND_MS;

/**
 * Diagnoses the submissions that were graded at closing. Returns false if DIAGNOSIS_TIME_LIMIT_MS
 * elapsed first, in which case the next call continues.
 */
export async function diagnosePendingSubmissions(
  { database, engineJobs }: ServiceContext,
  testId: string
): Promise<boolean> {
  const timeoutSignal = AbortSignal.timeout(DIAGNOSIS_TIME_LIMIT_MS);
  while (!timeoutSignal.aborted) {
    const participation = await findUndiagnosedParticipation(database, testId);
    if (!participation?.submission) {
      return true;
    }
    const { submission, tasks } = participation;
    await storeDiagnosis(database, await engineJobs.diagnoseSubmission({ submission, tasks }));
  }
  return false;
}
