import { Piscina } from 'piscina';

import type * as engineJobs from './engineJobs';

export type EngineJobs = typeof engineJobs;

const THREAD_COUNT = 2;
/** Below V8's defaults, which would make each thread several times larger than its live data. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 128 };

/** Runs the jobs on worker threads. `moduleUrl` locates the bundle of engineJobs.ts. */
export function startWorkerPool(moduleUrl: URL): EngineJobs {
  const pool = new Piscina({
    filename: moduleUrl.href,
    minThreads: THREAD_COUNT,
    maxThreads: THREAD_COUNT,
    resourceLimits: HEAP_LIMITS,
  });
  return {
    generateStudentTasks: job => pool.run(job, { name: 'generateStudentTasks' }),
    generatePaperTasks: job => pool.run(job, { name: 'generatePaperTasks' }),
    diagnoseSubmission: job => pool.run(job, { name: 'diagnoseSubmission' }),
  };
}
