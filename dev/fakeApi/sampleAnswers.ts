import { MAX_ANSWER_LENGTH } from '@dry-run/domain';
import { listMisconceptionAnswers, type GeneratedTask } from '@dry-run/engine';

import { hashText } from './fakeRandom';

/** Returns a wrong answer that a student could enter, from a misconception where one applies. */
export function createWrongAnswer(task: GeneratedTask): string {
  const wrongOptions = task.options?.filter(option => option !== task.expected);
  const misreadAnswer = listMisconceptionAnswers(task).find(
    ({ answer }) => wrongOptions?.includes(answer) ?? answer.length <= MAX_ANSWER_LENGTH
  );
  return misreadAnswer?.answer ?? wrongOptions?.[0] ?? '';
}

/** Errors grow with `studentNumber`, and most of the class fails tasks 5 and 11. */
export function createSampleAnswer(task: GeneratedTask, studentNumber: number): string {
  const isHardTask = task.id === 'task-5' || task.id === 'task-11';
  const errorPercent = Math.min(75, (studentNumber - 1) * (isHardTask ? 9 : 2));
  const isWrong = hashText(`${studentNumber}:${task.id}`) % 100 < errorPercent;
  return isWrong ? createWrongAnswer(task) : task.expected;
}
