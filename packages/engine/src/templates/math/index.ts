import type { TaskTemplate } from '../taskTemplate';
import { absoluteDifference } from './absoluteDifference';
import { checkDigit } from './checkDigit';
import { clockAfterMinutes } from './clockAfterMinutes';
import { clockBeforeMidnight } from './clockBeforeMidnight';
import { divideBeforeOrAfter } from './divideBeforeOrAfter';
import { extremumFromAbs } from './extremumFromAbs';
import { fractionalPart } from './fractionalPart';
import { integerAndRealDivision } from './integerAndRealDivision';
import { lastDigitOfProduct } from './lastDigitOfProduct';
import { negativeDividend } from './negativeDividend';
import { nestedMinAndMax } from './nestedMinAndMax';
import { positionInGrid } from './positionInGrid';
import { powerBySquaring } from './powerBySquaring';
import { productBeforeSum } from './productBeforeSum';
import { quotientInSum } from './quotientInSum';
import { quotientOrRemainder } from './quotientOrRemainder';
import { rotateDigits } from './rotateDigits';
import { roundToMultiples } from './roundToMultiples';
import { splitIntoUnits } from './splitIntoUnits';
import { tensAndUnits } from './tensAndUnits';
import { threeDigitExpression } from './threeDigitExpression';
import { withAndWithoutParentheses } from './withAndWithoutParentheses';

export const MATH_TEMPLATES: TaskTemplate[] = [
  absoluteDifference,
  productBeforeSum,
  quotientInSum,
  quotientOrRemainder,
  splitIntoUnits,
  tensAndUnits,
  withAndWithoutParentheses,
  clockAfterMinutes,
  divideBeforeOrAfter,
  integerAndRealDivision,
  lastDigitOfProduct,
  negativeDividend,
  nestedMinAndMax,
  threeDigitExpression,
  checkDigit,
  clockBeforeMidnight,
  extremumFromAbs,
  fractionalPart,
  positionInGrid,
  powerBySquaring,
  rotateDigits,
  roundToMultiples,
];
