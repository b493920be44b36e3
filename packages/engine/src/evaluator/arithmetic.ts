import type { BinaryOperator, Expression } from '../program/tree';
import { getExpressionType } from '../program/valueTypes';
import { EvaluationError } from './evaluationError';
import type { Machine } from './machine';
import type { Semantics } from './semantics';
import { roundToHundredths } from './values';

const MAX_INT32 = 2 ** 31 - 1;
/** C++ prints six significant digits, and uses an exponent from one million. */
const MAX_REAL_DIGIT_COUNT = 6;

export function checkRange(value: number, { statistics }: Machine): number {
  const magnitude = value < 0 ? -value : value;
  if (magnitude > MAX_INT32) {
    throw new EvaluationError(`value ${value} overflows 32 bits`);
  }
  if (magnitude > statistics.maxMagnitude) {
    statistics.maxMagnitude = magnitude;
  }
  return value;
}

/** Returns the `value` of `expression` if all four languages represent it alike. */
export function checkResult(value: number, expression: Expression, machine: Machine): number {
  if (value === 0) {
    if (Object.is(value, -0) && getExpressionType(expression, machine.frame.scope) === 'real') {
      throw new EvaluationError('a real result is negative zero');
    }
    return 0;
  }
  if (
    value % 1 !== 0 &&
    machine.semantics.requiresExactReals &&
    roundToHundredths(value) !== value
  ) {
    throw new EvaluationError(`real ${value} is not exact in two decimals`);
  }
  return checkRange(value, machine);
}

export function checkPrintedReal(value: number): void {
  if (String(roundToHundredths(value)).replace(/\D/g, '').length > MAX_REAL_DIGIT_COUNT) {
    throw new EvaluationError(`real ${value} has more than ${MAX_REAL_DIGIT_COUNT} digits`);
  }
}

function checkDivisor(divisor: number): number {
  if (divisor === 0) {
    throw new EvaluationError('division by zero');
  }
  return divisor;
}

/** Free Pascal mixes precisions, so two equal reals that binary cannot represent may differ. */
function compareNumbers(left: number, right: number, semantics: Semantics): number {
  if (left === right && left % 0.25 !== 0 && semantics.requiresExactReals) {
    throw new EvaluationError(`comparison of ${left} with ${right} depends on rounding`);
  }
  return left - right;
}

export function applyOperator(
  operator: Exclude<BinaryOperator, '&&' | '||'>,
  left: number,
  right: number,
  semantics: Semantics
): number | boolean {
  switch (operator) {
    case '+':
      return left + right;
    case '-':
      return left - right;
    case '*':
      return left * right;
    case '%':
      return semantics.calculateRemainder(left, checkDivisor(right));
    case '//':
      return semantics.calculateQuotient(left, checkDivisor(right));
    case '/':
      return left / checkDivisor(right);
    case '==':
      return compareNumbers(left, right, semantics) === 0;
    case '!=':
      return compareNumbers(left, right, semantics) !== 0;
    case '<':
      return compareNumbers(left, right, semantics) < 0;
    case '<=':
      return compareNumbers(left, right, semantics) <= 0;
    case '>':
      return compareNumbers(left, right, semantics) > 0;
    case '>=':
      return compareNumbers(left, right, semantics) >= 0;
  }
}
