import { integerDivisionKeepsFraction } from './arithmetic/integerDivisionKeepsFraction';
import { negativeDivisionRounding } from './arithmetic/negativeDivisionRounding';
import { operatorsLeftToRight } from './arithmetic/operatorsLeftToRight';
import { remainderAsQuotient } from './arithmetic/remainderAsQuotient';
import { columnFirst } from './arrays/columnFirst';
import { indexesStartAtOne } from './arrays/indexesStartAtOne';
import { andAsOr } from './conditions/andAsOr';
import { comparisonBoundary } from './conditions/comparisonBoundary';
import { elseAlwaysRuns } from './conditions/elseAlwaysRuns';
import { everyLadderArmTested } from './conditions/everyLadderArmTested';
import { argumentsMatchByName } from './functions/argumentsMatchByName';
import { arrayArgumentCopied } from './functions/arrayArgumentCopied';
import { numberArgumentShared } from './functions/numberArgumentShared';
import { returnDoesNotLeaveLoop } from './functions/returnDoesNotLeaveLoop';
import { breakAsContinue } from './loops/breakAsContinue';
import { lineAfterLoopInside } from './loops/lineAfterLoopInside';
import { loopExtraIteration } from './loops/loopExtraIteration';
import { loopMissingIteration } from './loops/loopMissingIteration';
import { whileRunsOnce } from './loops/whileRunsOnce';
import { whileStopsMidBody } from './loops/whileStopsMidBody';
import type { Misconception } from './misconception';
import { baseCaseIsWholeResult } from './recursion/baseCaseIsWholeResult';
import { codeAfterCallRunsFirst } from './recursion/codeAfterCallRunsFirst';
import { assignmentLeftToRight } from './variables/assignmentLeftToRight';
import { compoundAsPlainAssignment } from './variables/compoundAsPlainAssignment';
import { twoAssignmentsSwap } from './variables/twoAssignmentsSwap';
import { variableKeepsFormula } from './variables/variableKeepsFormula';

/**
 * In order of priority: the earliest that gives an answer explains it, and the earliest answers
 * become options. Those tied to one construct precede those that fit almost any program.
 */
export const MISCONCEPTIONS: readonly Misconception[] = [
  negativeDivisionRounding,
  twoAssignmentsSwap,
  argumentsMatchByName,
  numberArgumentShared,
  arrayArgumentCopied,
  codeAfterCallRunsFirst,
  baseCaseIsWholeResult,
  returnDoesNotLeaveLoop,
  breakAsContinue,
  operatorsLeftToRight,
  columnFirst,
  indexesStartAtOne,
  comparisonBoundary,
  whileStopsMidBody,
  loopExtraIteration,
  loopMissingIteration,
  integerDivisionKeepsFraction,
  everyLadderArmTested,
  elseAlwaysRuns,
  andAsOr,
  variableKeepsFormula,
  whileRunsOnce,
  lineAfterLoopInside,
  remainderAsQuotient,
  assignmentLeftToRight,
  compoundAsPlainAssignment,
];

export function describeMisconception(
  id: string
): Pick<Misconception, 'title' | 'classSummary'> | null {
  const misconception = MISCONCEPTIONS.find(candidate => candidate.id === id);
  return misconception
    ? { title: misconception.title, classSummary: misconception.classSummary }
    : null;
}
