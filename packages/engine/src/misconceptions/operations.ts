import type { TaskInstance } from '../generator/taskInstance';
import { printExpression } from '../printers/printExpression';
import { createBinary } from '../program/expressions';
import { listExpressions, listStatements } from '../program/traversal';
import type { BinaryOperator, Expression, ExpressionOf, Program } from '../program/tree';
import { getExpressionType } from '../program/valueTypes';
import { recordSteps, type RecordedStep } from './recordSteps';

/** One evaluation of a binary operator on two numbers in a correct run. */
export interface Operation {
  step: RecordedStep;
  expression: ExpressionOf<'binary'>;
  left: number;
  right: number;
}

/** Returns whether `operator` occurs in an expression or in a compound assignment. */
export function usesOperator(program: Program, operator: BinaryOperator): boolean {
  const nodes = [...listExpressions(program), ...listStatements(program)];
  return nodes.some(node => 'operator' in node && node.operator === operator);
}

/** Returns the first operation of the correct runs that satisfies `isMatch`. */
export function findOperation(
  instance: TaskInstance,
  isMatch: (operation: Operation) => boolean
): Operation | null {
  for (const step of recordSteps(instance)) {
    const operation = [...step.values.keys()]
      .filter(expression => expression.kind === 'binary')
      .flatMap(expression => {
        const left = step.values.get(expression.left);
        const right = step.values.get(expression.right);
        return typeof left === 'number' && typeof right === 'number'
          ? { step, expression, left, right }
          : [];
      })
      .find(isMatch);
    if (operation !== undefined) {
      return operation;
    }
  }
  return null;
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
