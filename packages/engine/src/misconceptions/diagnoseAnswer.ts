import { restoreInstance } from '../generator/restoreInstance';
import type { TaskInstance } from '../generator/taskInstance';
import { isAnswerCorrect } from '../grading/answerMatching';
import { getStatementLines } from '../printers/listingWriter';
import type { GeneratedTask } from '../task';
import { findWrongAnswers, type WrongAnswer } from './wrongAnswers';

export interface Diagnosis {
  misconceptionId: string;
  title: string;
  /** One or two sentences for the learner. Backticks mark code. */
  explanation: string;
  /** The 1-based line of the listing that was misread. */
  line: number;
}

export function explainWrongAnswer(
  { listing }: TaskInstance,
  { misconception, misreading, answer }: WrongAnswer
): Diagnosis | null {
  const explanation = misreading.explain();
  if (explanation === null) {
    return null;
  }
  return {
    misconceptionId: misconception.id,
    title: misconception.title,
    explanation: `${answer} is what you get if ${explanation.premise}. ${explanation.correction}`,
    line: getStatementLines(listing, explanation.statement).first,
  };
}

/** Returns null if `given` is correct or matches no misconception, or if `task` is outdated. */
export function diagnoseAnswer(task: GeneratedTask, given: string): Diagnosis | null {
  const instance =
    given.trim() === '' || isAnswerCorrect(task, given) ? null : restoreInstance(task);
  if (instance === null) {
    return null;
  }
  // A misreading can turn an integer result into a real one.
  const resultType = task.resultType === 'text' ? 'text' : 'real';
  for (const wrongAnswer of findWrongAnswers(instance)) {
    const isMatch = isAnswerCorrect({ expected: wrongAnswer.answer, resultType }, given);
    const diagnosis = isMatch ? explainWrongAnswer(instance, wrongAnswer) : null;
    if (diagnosis !== null) {
      return diagnosis;
    }
  }
  return null;
}

/** Returns each distinct pair of a misconception and the wrong answer that it gives for `task`. */
export function listMisconceptionAnswers(task: GeneratedTask): { id: string; answer: string }[] {
  const instance = restoreInstance(task);
  const pairs = new Map<string, { id: string; answer: string }>();
  for (const { misconception, misreading, answer } of instance ? findWrongAnswers(instance) : []) {
    if (misreading.explain() !== null) {
      pairs.set(`${misconception.id} ${answer}`, { id: misconception.id, answer });
    }
  }
  return [...pairs.values()];
}
