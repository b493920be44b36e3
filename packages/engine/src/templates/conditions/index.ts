import type { TaskTemplate } from '../taskTemplate';
import { branchChangesNextTest } from './branchChangesNextTest';
import { dateAfterDays } from './dateAfterDays';
import { divisibilityFlags } from './divisibilityFlags';
import { divisibilityLadder } from './divisibilityLadder';
import { divisibleOrNot } from './divisibleOrNot';
import { extremumOfThree } from './extremumOfThree';
import { extremumOfTwo } from './extremumOfTwo';
import { gradeLadder } from './gradeLadder';
import { ifElseUpdate } from './ifElseUpdate';
import { ifWithoutElse } from './ifWithoutElse';
import { insideInterval } from './insideInterval';
import { intervalOverlap } from './intervalOverlap';
import { ladderAgainstSeparateIfs } from './ladderAgainstSeparateIfs';
import { leapYears } from './leapYears';
import { matchingPairs } from './matchingPairs';
import { middleOfThree } from './middleOfThree';
import { negatedConditions } from './negatedConditions';
import { nestedBranches } from './nestedBranches';
import { smallestAcceptedInput } from './smallestAcceptedInput';
import { smallestThroughBranches } from './smallestThroughBranches';
import { triangleKinds } from './triangleKinds';
import { twoSeparateIfs } from './twoSeparateIfs';

export const CONDITIONS_TEMPLATES: TaskTemplate[] = [
  divisibleOrNot,
  extremumOfTwo,
  gradeLadder,
  ifElseUpdate,
  ifWithoutElse,
  insideInterval,
  twoSeparateIfs,
  branchChangesNextTest,
  divisibilityLadder,
  extremumOfThree,
  ladderAgainstSeparateIfs,
  leapYears,
  nestedBranches,
  smallestAcceptedInput,
  dateAfterDays,
  divisibilityFlags,
  intervalOverlap,
  matchingPairs,
  middleOfThree,
  negatedConditions,
  smallestThroughBranches,
  triangleKinds,
];
