import type { TaskInstance } from '../generator/taskInstance';
import { readOutputLine } from '../questions/question';
import { createRunner, type WrongAnswer } from './wrongAnswers';

/** Returns the first input whose misread run changes the answer; empty if the program reads none. */
export function findDecidingInput(
  instance: TaskInstance,
  { misreading, answer }: WrongAnswer
): number[] {
  const { question, expected } = instance;
  if (question.kind === 'smallest-input') {
    return [Math.min(Number(expected), Number(answer))];
  }
  if (question.kind !== 'matching-input-count') {
    return [];
  }
  const correctRunner = createRunner(instance);
  const misreadRunner = createRunner(instance, misreading);
  const decidingInput = question.inputs.find(input => {
    const isCounted = readOutputLine(correctRunner, input) === question.output;
    const isCountedByLearner = readOutputLine(misreadRunner, input) === question.output;
    return isCounted !== isCountedByLearner;
  });
  return decidingInput ?? [];
}
