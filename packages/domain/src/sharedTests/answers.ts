import { createInputError } from '../api/parseInput';
import type { TaskAnswer } from '../schemas/submission';
import type { AnswersByTaskId, TestRecord } from './records';
import { listTaskIds } from './testTasks';

export function isAnswered(given: string): boolean {
  return given.trim() !== '';
}

/** Returns `saved` with `changes` applied by task. A blank change clears the answer. */
export function mergeAnswers(
  saved: AnswersByTaskId,
  changes: readonly TaskAnswer[]
): AnswersByTaskId {
  return { ...saved, ...Object.fromEntries(changes.map(({ taskId, given }) => [taskId, given])) };
}

export function assertKnownTaskIds(test: TestRecord, answers: readonly TaskAnswer[]): void {
  const taskIds = listTaskIds(test);
  const index = answers.findIndex(answer => !taskIds.includes(answer.taskId));
  if (index !== -1) {
    throw createInputError(`answers.${index}.taskId`, 'The test has no task with this ID');
  }
}
