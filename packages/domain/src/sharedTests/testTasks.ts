import {
  findUnavailableTopics,
  generateTaskSet,
  generateVariant,
  type GeneratedTask,
} from '@dry-run/engine';

import { ApiError } from '../api/apiError';
import type { TestRecord, WithTasks } from './records';

/** Returns an unsigned 32-bit hash of `text`. The backend's is keyed with a secret. */
export type DeriveSeed = (text: string) => number;

/** A task's ID is its position: it reveals nothing, and can be validated without the tasks. */
function formatTaskId(index: number): string {
  return `task-${index + 1}`;
}

export function listTaskIds(test: TestRecord): string[] {
  return Array.from({ length: test.count }, (_, index) => formatTaskId(index));
}

export function generateTestTasks(test: TestRecord): GeneratedTask[] {
  const { topics, langs, difficulty, count, seed } = test;
  if (findUnavailableTopics({ topics, langs, difficulty }).length === topics.length) {
    const message = `topics: no template fits langs [${langs.join(', ')}] at difficulty ${difficulty}`;
    throw new ApiError('NO_MATCHING_TEMPLATE', message, { field: 'topics' });
  }
  const tasks = generateTaskSet({ topics, langs, difficulty, count, seed });
  return tasks.map((task, index) => ({ ...task, id: formatTaskId(index) }));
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
