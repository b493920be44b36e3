import { integerDivisionKeepsFraction } from './arithmetic/integerDivisionKeepsFraction';
import { negativeDivisionRounding } from './arithmetic/negativeDivisionRounding';
import { operatorsLeftToRight } from './arithmetic/operatorsLeftToRight';
import { remainderAsQuotient } from './arithmetic/remainderAsQuotient';
import { loopExtraIteration } from './loops/loopExtraIteration';
import { loopMissingIteration } from './loops/loopMissingIteration';
import type { Misconception } from './misconception';

/** When several give the same answer, the earliest explains it. */
export const MISCONCEPTIONS: readonly Misconception[] = [
  negativeDivisionRounding,
  integerDivisionKeepsFraction,
  operatorsLeftToRight,
  loopExtraIteration,
  loopMissingIteration,
  remainderAsQuotient,
];

export function describeMisconception(
  id: string
): Pick<Misconception, 'title' | 'classSummary'> | null {
  const misconception = MISCONCEPTIONS.find(candidate => candidate.id === id);
  return misconception
    ? { title: misconception.title, classSummary: misconception.classSummary }
    : null;
}
