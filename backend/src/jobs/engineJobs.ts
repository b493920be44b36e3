// The CPU-bound calls into the engine. This module is also the entry point of the worker threads.
import * as domain from '@dry-run/domain';
import type { GeneratedTask } from '@dry-run/engine';
import { createHmac } from 'node:crypto';

import type { TestWithVariantKey } from '../database/testQueries';

function createSeedDeriver({ variantKey }: TestWithVariantKey): domain.DeriveSeed {
  return text => createHmac('sha256', variantKey).update(text).digest().readUInt32BE();
}

export async function generateStudentTasks(job: {
  test: TestWithVariantKey;
  userId: string;
}): Promise<GeneratedTask[]> {
  return domain.generateStudentTasks(job.test, job.userId, createSeedDeriver(job.test));
}

export async function generatePaperTasks(job: {
  test: TestWithVariantKey;
  variantIndex: number;
}): Promise<GeneratedTask[]> {
  return domain.generatePaperTasks(job.test, job.variantIndex, createSeedDeriver(job.test));
}

export async function diagnoseSubmission(job: {
  submission: domain.Submission;
  tasks: GeneratedTask[];
}): Promise<domain.Submission> {
  return domain.diagnoseSubmission(job.submission, job.tasks);
}
