import { restoreInstance } from '../generator/restoreInstance';
import type { TaskInstance } from '../generator/taskInstance';
import { isAnswerCorrect } from '../grading/answerMatching';
import { getStatementLines } from '../printers/listingWriter';
import { listInputNames } from '../program/traversal';
import type { GeneratedTask } from '../task';
import { findDecidingInput } from './findDecidingInput';
import type { Misconception } from './misconception';
import { recordSteps } from './recordSteps';
import { findWrongAnswers, type WrongAnswer } from './wrongAnswers';

export interface Diagnosis {
  misconceptionId: string;
  title: string;
  /** One or two sentences for the learner. Backticks mark code. */
  explanation: string;
  /** The 1-based line of the listing that was misread. */
  line: number;
}

/** Names the run that an explanation takes its values from; empty if there is only one run. */
function describeInput({ program }: TaskInstance, input: number[]): string {
  const assignments = listInputNames(program).map((name, index) => `\`${name} = ${input[index]}\``);
  return assignments.length > 0 ? ` (try the input ${assignments.join(', ')})` : '';
}

function explainWrongAnswer(instance: TaskInstance, wrongAnswer: WrongAnswer): Diagnosis | null {
  const { misconception, misreading, answer } = wrongAnswer;
  const input = findDecidingInput(instance, wrongAnswer);
  const explanation = misreading.explain(recordSteps(instance, input));
  if (explanation === null) {
    return null;
  }
  const { statement, premise, correction } = explanation;
  // Code on both sides of a full stop reads as one expression.
  const conjunction = correction.startsWith('`') ? 'But ' : '';
  return {
    misconceptionId: misconception.id,
    title: misconception.title,
    explanation: `${answer} is what you get if ${premise}${describeInput(instance, input)}. ${conjunction}${correction}`,
    line: getStatementLines(instance.listing, statement).first,
  };
}

function isAnswerWrong(task: GeneratedTask, given: string): boolean {
  return given.trim() !== '' && !isAnswerCorrect(task, given);
}

function explainFirstMatch(
  instance: TaskInstance,
  wrongAnswers: Iterable<WrongAnswer>,
  given: string
): Diagnosis | null {
  // A misreading can turn an integer result into a real one.
  const resultType = instance.solver.resultType === 'text' ? 'text' : 'real';
  for (const wrongAnswer of wrongAnswers) {
    const isMatch = isAnswerCorrect({ expected: wrongAnswer.answer, resultType }, given);
    const diagnosis = isMatch ? explainWrongAnswer(instance, wrongAnswer) : null;
    if (diagnosis !== null) {
      return diagnosis;
    }
  }
  return null;
}

/** Returns null if `given` is correct or matches no misconception, or if `task` is outdated. */
export function diagnoseAnswer(task: GeneratedTask, given: string): Diagnosis | null {
  const instance = isAnswerWrong(task, given) ? restoreInstance(task) : null;
  return instance && explainFirstMatch(instance, findWrongAnswers(instance), given);
}

/** Returns `diagnoseAnswer` for `task`, with every misreading run in advance. */
export function createDiagnoser(task: GeneratedTask): (given: string) => Diagnosis | null {
  const instance = restoreInstance(task);
  const wrongAnswers = instance ? [...findWrongAnswers(instance)] : [];
  return given =>
    instance && isAnswerWrong(task, given)
      ? explainFirstMatch(instance, wrongAnswers, given)
      : null;
}

/** Returns the first diagnosis of each distinct pair of a misconception and a wrong answer. */
export function explainWrongAnswers(
  instance: TaskInstance,
  misconceptions?: readonly Misconception[]
): { answer: string; diagnosis: Diagnosis }[] {
  const pairs = new Map<string, { answer: string; diagnosis: Diagnosis }>();
  for (const wrongAnswer of findWrongAnswers(instance, misconceptions)) {
    const { misconception, answer } = wrongAnswer;
    const key = `${misconception.id} ${answer}`;
    const diagnosis = pairs.has(key) ? null : explainWrongAnswer(instance, wrongAnswer);
    if (diagnosis !== null) {
      pairs.set(key, { answer, diagnosis });
    }
  }
  return [...pairs.values()];
}

/** Returns each distinct pair of a misconception and the wrong answer that it gives for `task`. */
export function listMisconceptionAnswers(task: GeneratedTask): { id: string; answer: string }[] {
  const instance = restoreInstance(task);
  const pairs = instance === null ? [] : explainWrongAnswers(instance);
  return pairs.map(({ answer, diagnosis }) => ({ id: diagnosis.misconceptionId, answer }));
}
