import type { TaskTemplate } from '../taskTemplate';
import { alternatingCountdown } from './alternatingCountdown';
import { alternatingRows } from './alternatingRows';
import { alternatingSum } from './alternatingSum';
import { countdownThenTotal } from './countdownThenTotal';
import { emptyRange } from './emptyRange';
import { fibonacciPair } from './fibonacciPair';
import { firstLoopSetsSecondRange } from './firstLoopSetsSecondRange';
import { innerSumRestarts } from './innerSumRestarts';
import { pairWithRemainder } from './pairWithRemainder';
import { printEachTerm } from './printEachTerm';
import { productOfCounters } from './productOfCounters';
import { quotientAndRemainderSums } from './quotientAndRemainderSums';
import { rectangularNestedLoops } from './rectangularNestedLoops';
import { repeatedUpdate } from './repeatedUpdate';
import { smallestLoopBound } from './smallestLoopBound';
import { steppedRange } from './steppedRange';
import { sumOfPowers } from './sumOfPowers';
import { sumOfTerms } from './sumOfTerms';
import { threeNestedLoops } from './threeNestedLoops';
import { triangularNestedLoops } from './triangularNestedLoops';
import { twoAccumulators } from './twoAccumulators';

export const FOR_LOOP_TEMPLATES: TaskTemplate[] = [
  countdownThenTotal,
  printEachTerm,
  productOfCounters,
  repeatedUpdate,
  steppedRange,
  sumOfTerms,
  twoAccumulators,
  alternatingCountdown,
  alternatingSum,
  emptyRange,
  fibonacciPair,
  quotientAndRemainderSums,
  rectangularNestedLoops,
  sumOfPowers,
  alternatingRows,
  firstLoopSetsSecondRange,
  innerSumRestarts,
  pairWithRemainder,
  smallestLoopBound,
  threeNestedLoops,
  triangularNestedLoops,
];
