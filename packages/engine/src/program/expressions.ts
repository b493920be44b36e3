import type { BinaryOperator, Expression, ExpressionOf, StatementOf } from './tree';

export function createInteger(value: number): Expression {
  return { kind: 'literal', type: 'integer', value };
}

export function createBinary(
  left: Expression,
  operator: BinaryOperator,
  right: Expression
): ExpressionOf<'binary'> {
  return { kind: 'binary', operator, left, right };
}

/** Returns the value of a numeric literal, or null for any other expression. */
export function getLiteralNumber(expression: Expression): number | null {
  return expression.kind === 'literal' && typeof expression.value === 'number'
    ? expression.value
    : null;
}

function appendOffset(expression: Expression, offset: number): Expression {
  if (offset === 0) {
    return expression;
  }
  return createBinary(expression, offset > 0 ? '+' : '-', createInteger(Math.abs(offset)));
}

/** Adds `offset` to a constant term of `expression`; returns null if it has none. */
function foldOffset(expression: Expression, offset: number): Expression | null {
  const value = getLiteralNumber(expression);
  if (value !== null) {
    return createInteger(value + offset);
  }
  if (expression.kind !== 'binary' || !['+', '-'].includes(expression.operator)) {
    return null;
  }
  const term = getLiteralNumber(expression.right);
  if (term !== null) {
    return appendOffset(expression.left, offset + (expression.operator === '+' ? term : -term));
  }
  const left = foldOffset(expression.left, offset);
  return left && { ...expression, left };
}

/** Returns `expression + offset` in its shortest form: `n - 1` plus 1 is `n`. */
export function addOffset(expression: Expression, offset: number): Expression {
  return foldOffset(expression, offset) ?? appendOffset(expression, offset);
}

/** Returns the value that `assignment` stores: `s + i` for `s += i`. */
export function getAssignedExpression({
  target,
  operator,
  value,
}: StatementOf<'assignment'>): Expression {
  return operator === null ? value : createBinary(target, operator, value);
}

/** Returns the test that precedes each iteration of `loop`, such as `i < n`. */
export function getLoopCondition(loop: StatementOf<'for'>): ExpressionOf<'binary'> {
  const strictOperator = loop.step > 0 ? '<' : '>';
  const operator = loop.isInclusive ? (`${strictOperator}=` as const) : strictOperator;
  return createBinary({ kind: 'variable', name: loop.counter }, operator, loop.bound);
}

/** Returns the assignment that follows each iteration of `loop`, such as `i += 2`. */
export function getLoopUpdate({ counter, step }: StatementOf<'for'>): StatementOf<'assignment'> {
  return {
    kind: 'assignment',
    target: { kind: 'variable', name: counter },
    operator: step > 0 ? '+' : '-',
    value: createInteger(Math.abs(step)),
  };
}

/** Returns whether `loop` runs for the counter value `value`, given the value of its bound. */
export function isInLoopRange(loop: StatementOf<'for'>, value: number, bound: number): boolean {
  const distance = loop.step > 0 ? bound - value : value - bound;
  return loop.isInclusive ? distance >= 0 : distance > 0;
}
