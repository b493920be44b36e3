import {
  findUnavailableTopics,
  formatTaskId,
  generateTaskSet,
  generateVariant,
  type GeneratedTask,
} from '@dry-run/engine';

import { ApiError } from '../api/apiError';
import type { TestRecord, WithTasks } from './records';

/** Returns an unsigned 32-bit hash of `text`. The backend's is keyed with a secret. */
export type DeriveSeed = (text: string) => number;

/** Needs only `test.count`, so that a save is validated without loading the tasks. */
export function listTaskIds(test: TestRecord): string[] {
  return Array.from({ length: test.count }, (_, index) => formatTaskId(index));
}

export function generateTestTasks(test: TestRecord): GeneratedTask[] {
  const { topics, langs, difficulty, count, seed } = test;
  if (findUnavailableTopics({ topics, langs, difficulty }).length === topics.length) {
    const message = `topics: no template fits langs [${langs.join(', ')}] at difficulty ${difficulty}`;
    throw new ApiError('NO_MATCHING_TEMPLATE', message, { field: 'topics' });
  }
  return generateTaskSet({ topics, langs, difficulty, count, seed });
}

export function generateStudentTasks(
  test: WithTasks<TestRecord>,
  userId: string,
  deriveSeed: DeriveSeed
): GeneratedTask[] {
  if (!test.shuffle) {
    return test.tasks;
  }
  return generateVariant(test.tasks, deriveSeed(`${test.seed}:student:${userId}`));
}

/** Returns a variant for preview or print. The one at index 0 is the test's own tasks. */
export function generatePaperTasks(
  test: WithTasks<TestRecord>,
  variantIndex: number,
  deriveSeed: DeriveSeed
): GeneratedTask[] {
  if (variantIndex === 0) {
    return test.tasks;
  }
  return generateVariant(test.tasks, deriveSeed(`${test.seed}:paper:${variantIndex}`));
}
