import { diagnoseAnswer, isAnswerCorrect, type GeneratedTask } from '@dry-run/engine';

import { hashText } from './fakeRandom';

const NUMERIC_OFFSETS = [1, -1, 2, -2];

/** Returns the options of a choice task, or else near misses of the expected answer. */
function listCandidateAnswers({ options, expected }: GeneratedTask): string[] {
  if (options) {
    return options;
  }
  const values = expected.trim().split(/\s+/);
  const offsetAnswers = NUMERIC_OFFSETS.map(offset =>
    expected.replace(/-?\d+/, digits => String(Number(digits) + offset))
  );
  return [...offsetAnswers, values.slice(0, -1).join(' '), [...values].reverse().join(' ')];
}

/** Returns a wrong answer, one that a misconception explains if a candidate has one. */
export function createWrongAnswer(task: GeneratedTask): string {
  const wrongAnswers = listCandidateAnswers(task).filter(answer => !isAnswerCorrect(task, answer));
  return wrongAnswers.find(answer => diagnoseAnswer(task, answer)) ?? wrongAnswers[0] ?? '';
}

/** Errors grow with `studentNumber`, and most of the class fails tasks 5 and 11. */
export function createSampleAnswer(task: GeneratedTask, studentNumber: number): string {
  const isHardTask = task.id === 'task-5' || task.id === 'task-11';
  const errorPercent = Math.min(75, (studentNumber - 1) * (isHardTask ? 9 : 2));
  const isWrong = hashText(`${studentNumber}:${task.id}`) % 100 < errorPercent;
  return isWrong ? createWrongAnswer(task) : task.expected;
}
