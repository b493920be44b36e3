import { applyOperator } from '../../evaluator/arithmetic';
import type { Semantics } from '../../evaluator/semantics';
import { mapOperands } from '../../program/mapProgram';
import { flattenExpressions, getRootExpressions } from '../../program/traversal';
import type { Expression, ExpressionOf } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { quoteExpression, quoteWithValues } from '../shared/quoting';
import { listExpressionMisreadings } from '../shared/targetMisreadings';

type Binary = ExpressionOf<'binary'>;

function isProduct(expression: Expression): expression is Binary {
  return expression.kind === 'binary' && ['*', '/', '//', '%'].includes(expression.operator);
}

function isSumWithProduct(expression: Expression): expression is Binary {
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
  const regrouped = isSumWithProduct(expression) ? regroupSum(expression) : expression;
  return mapOperands(regrouped, regroupExpression);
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

function listSums(root: Expression): Binary[] {
  return flattenExpressions([root]).filter(isSumWithProduct);
}

function explainPrecedence(
  semantics: Semantics,
  root: Expression,
  step: RecordedStep
): Explanation | null {
  const sum = listSums(root)
    .filter(candidate => step.values.has(candidate))
    .find(
      candidate =>
        evaluateRegrouped(regroupSum(candidate), step, semantics) !== step.values.get(candidate)
    );
  if (sum === undefined) {
    return null;
  }
  return {
    statement: step.statement,
    premise: `${quoteExpression(root, step)} is worked out from left to right`,
    correction: `${quoteWithValues(sum.right, step)} comes first, before the \`${sum.operator}\`.`,
  };
}

export const operatorsLeftToRight: Misconception = {
  id: 'operators-left-to-right',
  title: 'Operators applied from left to right',
  classSummary: 'applied the operators from left to right',
  listMisreadings: ({ program, semantics }, { statements, expressions }) => {
    if (!expressions.some(isSumWithProduct)) {
      return [];
    }
    return listExpressionMisreadings(program, {
      targets: statements.flatMap(getRootExpressions).filter(root => listSums(root).length > 0),
      rewriteTarget: regroupExpression,
      explainStep: (root, step) => explainPrecedence(semantics, root, step),
    });
  },
};
