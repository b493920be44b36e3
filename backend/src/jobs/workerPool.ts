import { Piscina } from 'piscina';

import type * as engineJobs from './engineJobs';

export type EngineJobs = typeof engineJobs;

const THREAD_COUNT = 2;
/** Below V8's default, which would make each thread several times larger than its live data. */
const YOUNG_GENERATION_SIZE_MB = 8;

/** Runs the jobs on worker threads. `moduleUrl` locates the bundle of engineJobs.ts. */
export function startWorkerPool(moduleUrl: URL): EngineJobs {
  const pool = new Piscina({
    filename: moduleUrl.href,
    minThreads: THREAD_COUNT,
    maxThreads: THREAD_COUNT,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
  });
  return {
    generateStudentTasks: job => pool.run(job, { name: 'generateStudentTasks' }),
    generatePaperTasks: job => pool.run(job, { name: 'generatePaperTasks' }),
    diagnoseSubmission: job => pool.run(job, { name: 'diagnoseSubmission' }),
  };
}
