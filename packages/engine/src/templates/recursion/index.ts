import type { TaskTemplate } from '../taskTemplate';
import { callsInsideLoop } from './callsInsideLoop';
import { countPathsToTarget } from './countPathsToTarget';
import { digitsInBase } from './digitsInBase';
import { digitSum } from './digitSum';
import { divisionCallCount } from './divisionCallCount';
import { extremumOfHalves } from './extremumOfHalves';
import { factorialWithStep } from './factorialWithStep';
import { gcdByRemainder } from './gcdByRemainder';
import { gcdBySubtraction } from './gcdBySubtraction';
import { linearRecurrence } from './linearRecurrence';
import { mutualPrinting } from './mutualPrinting';
import { mutualRecurrence } from './mutualRecurrence';
import { printAfterCall } from './printAfterCall';
import { printAroundCall } from './printAroundCall';
import { printBeforeCall } from './printBeforeCall';
import { printBetweenCalls } from './printBetweenCalls';
import { recurrenceByParity } from './recurrenceByParity';
import { scaledPower } from './scaledPower';
import { smallestByStepCount } from './smallestByStepCount';
import { sumOfMatchingElements } from './sumOfMatchingElements';
import { twoArgumentRecurrence } from './twoArgumentRecurrence';
import { twoBranchCallCount } from './twoBranchCallCount';
import { twoTermRecurrence } from './twoTermRecurrence';

export const RECURSION_TEMPLATES: TaskTemplate[] = [
  digitSum,
  divisionCallCount,
  factorialWithStep,
  linearRecurrence,
  printAfterCall,
  printBeforeCall,
  scaledPower,
  digitsInBase,
  gcdByRemainder,
  gcdBySubtraction,
  printAroundCall,
  recurrenceByParity,
  sumOfMatchingElements,
  twoBranchCallCount,
  twoTermRecurrence,
  callsInsideLoop,
  countPathsToTarget,
  extremumOfHalves,
  mutualPrinting,
  mutualRecurrence,
  printBetweenCalls,
  smallestByStepCount,
  twoArgumentRecurrence,
];
