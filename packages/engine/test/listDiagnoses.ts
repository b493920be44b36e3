import { explainWrongAnswers } from '../src/misconceptions/diagnoseAnswer';
import type { Misconception } from '../src/misconceptions/misconception';
import type { ProgramItem } from '../src/program/tree';
import type { Question } from '../src/questions/question';
import type { Lang } from '../src/task';
import { createTestInstance } from './createTestInstance';

/** Returns "<line>: <explanation>" for each wrong answer that `misconception` gives for `items`. */
export function listDiagnoses(
  misconception: Misconception,
  items: ProgramItem[],
  lang: Lang = 'py',
  question?: Question
): string[] {
  return explainWrongAnswers(createTestInstance(items, lang, question), [misconception]).map(
    ({ diagnosis }) => `${diagnosis.line}: ${diagnosis.explanation}`
  );
}
