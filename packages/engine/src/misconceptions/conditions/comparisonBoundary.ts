import type { BinaryOperator, ExpressionOf } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { getOperation, printOperation } from '../shared/operations';
import { quoteExpression } from '../shared/quoting';
import { listExpressionMisreadings } from '../shared/targetMisreadings';

type Comparison = ExpressionOf<'binary'>;

const MISREAD_OPERATORS: Partial<Record<BinaryOperator, BinaryOperator>> = {
  '<': '<=',
  '>': '>=',
  '<=': '<',
  '>=': '>',
};

/** A learner misreads the strict operators or the inclusive ones, not both at once. */
const OPERATOR_GROUPS: BinaryOperator[][] = [
  ['<', '>'],
  ['<=', '>='],
];

function toggleEquality(comparison: Comparison): Comparison {
  return { ...comparison, operator: MISREAD_OPERATORS[comparison.operator] ?? comparison.operator };
}

function explainBoundary(comparison: Comparison, step: RecordedStep): Explanation | null {
  const operation = getOperation(comparison, step);
  if (operation === null || operation.left !== operation.right) {
    return null;
  }
  const isTrue = step.values.get(comparison) === true;
  const rule = isTrue ? 'also accepts' : 'does not accept';
  return {
    statement: step.statement,
    premise: `${quoteExpression(comparison, step)} is read as ${quoteExpression(toggleEquality(comparison), step)}`,
    correction: `\`${comparison.operator}\` ${rule} equal values, so \`${printOperation(operation)}\` is ${isTrue}.`,
  };
}

export const comparisonBoundary: Misconception = {
  id: 'comparison-boundary',
  title: 'Equal values compared wrongly',
  classSummary: 'misread a comparison of two equal values',
  listMisreadings: ({ program }, { expressions }) =>
    OPERATOR_GROUPS.flatMap(operators =>
      listExpressionMisreadings(program, {
        targets: expressions
          .filter(expression => expression.kind === 'binary')
          .filter(({ operator }) => operators.includes(operator)),
        rewriteTarget: toggleEquality,
        explainStep: explainBoundary,
      })
    ),
};
