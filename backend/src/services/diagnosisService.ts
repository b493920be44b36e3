// Diagnosis costs far more than grading and only the teacher reads it, so it runs after the grade
// is stored. The queue is in memory; a results request refills it from `is_diagnosis_pending`.
import type { Database } from '../database/connection';
import { findUndiagnosedSubmission, storeDiagnosis } from '../database/diagnosisQueries';
import type { EngineJobs } from '../jobs/workerPool';

export interface DiagnosisService {
  /** Has no effect unless the diagnosis is pending. Returns false if it failed and stays pending. */
  diagnoseSubmission(submissionId: string): Promise<boolean>;
  /** The queue loads one submission at a time, which bounds its memory and connections. */
  enqueueSubmission(submissionId: string): void;
  /** Empties the queue and waits for the job in progress. */
  close(): Promise<void>;
}

export function createDiagnosisService(
  database: Database,
  engineJobs: EngineJobs,
  onError: (error: unknown) => void
): DiagnosisService {
  const queuedIds = new Set<string>();
  let activeRun: Promise<void> | null = null;

  async function diagnoseSubmission(submissionId: string): Promise<boolean> {
    try {
      const job = await findUndiagnosedSubmission(database, submissionId);
      if (job) {
        await storeDiagnosis(database, await engineJobs.diagnoseSubmission(job));
      }
      return true;
    } catch (error) {
      onError(error);
      return false;
    }
  }

  async function drainQueue(): Promise<void> {
    // The iterator of a Set also visits the values that are added during the loop.
    for (const submissionId of queuedIds) {
      await diagnoseSubmission(submissionId);
      queuedIds.delete(submissionId);
    }
    activeRun = null;
  }

  return {
    diagnoseSubmission,
    enqueueSubmission(submissionId) {
      queuedIds.add(submissionId);
      activeRun ??= drainQueue();
    },
    async close() {
      queuedIds.clear();
      await activeRun;
    },
  };
}
