import type { TaskTemplate } from '../taskTemplate';
import { breakAtLimit } from './breakAtLimit';
import { collatzSteps } from './collatzSteps';
import { countInsideInterval } from './countInsideInterval';
import { extremeDigit } from './extremeDigit';
import { halveOrSubtract } from './halveOrSubtract';
import { inputsByDigitCount } from './inputsByDigitCount';
import { jumpsInInnerLoop } from './jumpsInInnerLoop';
import { ladderInLoop } from './ladderInLoop';
import { longestRunOfBits } from './longestRunOfBits';
import { multiplesInLargeRange } from './multiplesInLargeRange';
import { neighbouringDigits } from './neighbouringDigits';
import { nthMatchInLargeRange } from './nthMatchInLargeRange';
import { numberFromFilteredDigits } from './numberFromFilteredDigits';
import { primeFactors } from './primeFactors';
import { primesInRange } from './primesInRange';
import { printDivisors } from './printDivisors';
import { reversingStep } from './reversingStep';
import { skipAndStop } from './skipAndStop';
import { skipOneValue } from './skipOneValue';
import { smallestByDigitParity } from './smallestByDigitParity';
import { smallestByDivisorCount } from './smallestByDivisorCount';
import { sumOfMultiples } from './sumOfMultiples';
import { sumOrCount } from './sumOrCount';

export const LOOPS_WITH_CONDITIONS_TEMPLATES: TaskTemplate[] = [
  breakAtLimit,
  countInsideInterval,
  halveOrSubtract,
  printDivisors,
  skipOneValue,
  sumOfMultiples,
  sumOrCount,
  collatzSteps,
  extremeDigit,
  inputsByDigitCount,
  ladderInLoop,
  numberFromFilteredDigits,
  primeFactors,
  reversingStep,
  skipAndStop,
  jumpsInInnerLoop,
  longestRunOfBits,
  multiplesInLargeRange,
  neighbouringDigits,
  nthMatchInLargeRange,
  primesInRange,
  smallestByDigitParity,
  smallestByDivisorCount,
];
