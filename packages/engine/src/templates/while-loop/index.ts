import type { TaskTemplate } from '../taskTemplate';
import { convertFromBase } from './convertFromBase';
import { digitCount } from './digitCount';
import { digitSumAndProduct } from './digitSumAndProduct';
import { divisionBySubtraction } from './divisionBySubtraction';
import { gcdByRemainder } from './gcdByRemainder';
import { gcdBySubtraction } from './gcdBySubtraction';
import { gcdOfThree } from './gcdOfThree';
import { growToLimit } from './growToLimit';
import { halveToLimit } from './halveToLimit';
import { inputsWithStepCount } from './inputsWithStepCount';
import { printDigitsInBase } from './printDigitsInBase';
import { reduceFraction } from './reduceFraction';
import { repeatedDigitProduct } from './repeatedDigitProduct';
import { reverseDigits } from './reverseDigits';
import { smallestWithDigitSum } from './smallestWithDigitSum';
import { smallestWithGcd } from './smallestWithGcd';
import { stepThenPrint } from './stepThenPrint';
import { subtractToLimit } from './subtractToLimit';
import { sumOfCountdown } from './sumOfCountdown';
import { twoExitConditions } from './twoExitConditions';
import { updateAfterLoop } from './updateAfterLoop';
import { valuesThatMeet } from './valuesThatMeet';

export const WHILE_LOOP_TEMPLATES: TaskTemplate[] = [
  digitCount,
  growToLimit,
  halveToLimit,
  stepThenPrint,
  subtractToLimit,
  sumOfCountdown,
  updateAfterLoop,
  digitSumAndProduct,
  divisionBySubtraction,
  gcdByRemainder,
  gcdBySubtraction,
  printDigitsInBase,
  reverseDigits,
  valuesThatMeet,
  convertFromBase,
  gcdOfThree,
  inputsWithStepCount,
  reduceFraction,
  repeatedDigitProduct,
  smallestWithDigitSum,
  smallestWithGcd,
  twoExitConditions,
];
