import { applyOperator } from '../../evaluator/arithmetic';
import type { Semantics } from '../../evaluator/semantics';
import type { TaskInstance } from '../../generator/taskInstance';
import { mapOperands, mapProgram } from '../../program/mapProgram';
import { listExpressions } from '../../program/traversal';
import type { Expression, ExpressionOf } from '../../program/tree';
import { printWithValues } from '../../trace/stepText';
import type { Explanation, Misconception } from '../misconception';
import { findOperation } from '../operations';
import type { RecordedStep } from '../recordSteps';

type Binary = ExpressionOf<'binary'>;

function isProduct(expression: Expression): expression is Binary {
  return expression.kind === 'binary' && ['*', '/', '//', '%'].includes(expression.operator);
}

function isSumWithProduct(expression: Expression): boolean {
  return (
    expression.kind === 'binary' &&
    ['+', '-'].includes(expression.operator) &&
    isProduct(expression.right)
  );
}

/** Turns `a + b * c` into `(a + b) * c`. */
function regroupSum(sum: Binary): Binary {
  const { right } = sum;
  return isProduct(right) ? { ...right, left: regroupSum({ ...sum, right: right.left }) } : sum;
}

/** Works from the outside in, so that a regrouped parenthesis is not mistaken for a product. */
function regroupExpression(expression: Expression): Expression {
  const isRegrouped = expression.kind === 'binary' && isSumWithProduct(expression);
  return mapOperands(isRegrouped ? regroupSum(expression) : expression, regroupExpression);
}

/** Evaluates a result of `regroupSum`, whose untouched operands have values in `step`. */
function evaluateRegrouped(
  expression: Expression,
  step: RecordedStep,
  semantics: Semantics
): number {
  if (
    step.values.has(expression) ||
    expression.kind !== 'binary' ||
    expression.operator === '&&' ||
    expression.operator === '||'
  ) {
    return Number(step.values.get(expression));
  }
  const left = evaluateRegrouped(expression.left, step, semantics);
  const right = evaluateRegrouped(expression.right, step, semantics);
  return Number(applyOperator(expression.operator, left, right, semantics));
}

function explainPrecedence(instance: TaskInstance): Explanation | null {
  const sum = findOperation(
    instance,
    ({ expression, step }) =>
      isSumWithProduct(expression) &&
      evaluateRegrouped(regroupSum(expression), step, instance.semantics) !==
        step.values.get(expression)
  );
  if (sum === null) {
    return null;
  }
  const { expression, step } = sum;
  return {
    statement: step.statement,
    premise: `\`${printWithValues(expression, step)}\` is worked out from left to right`,
    correction: `\`${printWithValues(expression.right, step)}\` comes first, before the \`${expression.operator}\`.`,
  };
}

export const operatorsLeftToRight: Misconception = {
  id: 'operators-left-to-right',
  title: 'Operators applied from left to right',
  classSummary: 'applied the operators from left to right',
  listMisreadings: instance => {
    if (!listExpressions(instance.program).some(isSumWithProduct)) {
      return [];
    }
    const program = mapProgram(instance.program, {
      mapExpression: (_mapped, original) => regroupExpression(original),
    });
    return [{ program, explain: () => explainPrecedence(instance) }];
  },
};
