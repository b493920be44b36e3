import { Piscina } from 'piscina';

import type * as engineJobs from './engineJobs';

export type EngineJobs = typeof engineJobs;

/** Lowers the diagnosis thread's CPU priority, so that requests run first on a busy machine. */
const DIAGNOSIS_NICE_INCREMENT = 10;
/** Below V8's default, which would make each thread several times larger than its live data. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 8 };

/**
 * Runs generation and diagnosis on one worker thread each, so that a join never queues behind a
 * diagnosis. `moduleUrl` locates the bundle of engineJobs.ts.
 */
export function startWorkerPool(moduleUrl: URL): EngineJobs {
  const options = {
    filename: moduleUrl.href,
    minThreads: 1,
    maxThreads: 1,
    resourceLimits: HEAP_LIMITS,
  };
  const generationPool = new Piscina(options);
  const diagnosisPool = new Piscina({ ...options, niceIncrement: DIAGNOSIS_NICE_INCREMENT });
  return {
    generateStudentTasks: job => generationPool.run(job, { name: 'generateStudentTasks' }),
    generatePaperTasks: job => generationPool.run(job, { name: 'generatePaperTasks' }),
    diagnoseSubmission: job => diagnosisPool.run(job, { name: 'diagnoseSubmission' }),
  };
}
