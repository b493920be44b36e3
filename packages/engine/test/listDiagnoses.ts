import { explainWrongAnswer } from '../src/misconceptions/diagnoseAnswer';
import type { Misconception } from '../src/misconceptions/misconception';
import { findWrongAnswers } from '../src/misconceptions/wrongAnswers';
import type { ProgramItem } from '../src/program/tree';
import type { Lang } from '../src/task';
import { createTestInstance } from './createTestInstance';

/** Returns "<line>: <explanation>" for each wrong answer that `misconception` gives for `items`. */
export function listDiagnoses(
  misconception: Misconception,
  items: ProgramItem[],
  lang: Lang = 'py'
): string[] {
  const instance = createTestInstance(items, lang);
  return [...findWrongAnswers(instance, [misconception])]
    .flatMap(wrongAnswer => explainWrongAnswer(instance, wrongAnswer) ?? [])
    .map(({ line, explanation }) => `${line}: ${explanation}`);
}
