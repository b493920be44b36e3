import { printExpression } from '../../printers/printExpression';
import { createBinary } from '../../program/expressions';
import type { BinaryOperator, Expression, ExpressionOf } from '../../program/tree';
import { getExpressionType } from '../../program/valueTypes';
import type { ProgramNodes } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { findFirstResult } from './findFirstResult';

/** One evaluation of a binary operator on two numbers in a correct run. */
export interface Operation {
  step: RecordedStep;
  expression: ExpressionOf<'binary'>;
  left: number;
  right: number;
}

/** Returns whether `operator` occurs in an expression or in a compound assignment. */
export function usesOperator(
  { statements, expressions }: ProgramNodes,
  operator: BinaryOperator
): boolean {
  return (
    expressions.some(node => node.kind === 'binary' && node.operator === operator) ||
    statements.some(node => node.kind === 'assignment' && node.operator === operator)
  );
}

/** Returns null unless `step` evaluated `expression` as a binary operator on two numbers. */
export function getOperation(expression: Expression, step: RecordedStep): Operation | null {
  if (expression.kind !== 'binary' || !step.values.has(expression)) {
    return null;
  }
  const left = step.values.get(expression.left);
  const right = step.values.get(expression.right);
  return typeof left === 'number' && typeof right === 'number'
    ? { step, expression, left, right }
    : null;
}

/** Returns the first operation of `steps` that satisfies `isMatch`. */
export function findOperation(
  steps: RecordedStep[],
  isMatch: (operation: Operation) => boolean
): Operation | null {
  return findFirstResult(steps, step =>
    findFirstResult(step.values.keys(), expression => {
      const operation = getOperation(expression, step);
      return operation !== null && isMatch(operation) ? operation : null;
    })
  );
}

/** Prints the operator between the values of its operands: `17 % 5`. */
export function printOperation({ step, expression, left, right }: Operation): string {
  function createOperand(operand: Expression, value: number): Expression {
    const type = getExpressionType(operand, step.scope) === 'real' ? 'real' : 'integer';
    return { kind: 'literal', type, value };
  }
  const operation = createBinary(
    createOperand(expression.left, left),
    expression.operator,
    createOperand(expression.right, right)
  );
  return printExpression(operation, step);
}
