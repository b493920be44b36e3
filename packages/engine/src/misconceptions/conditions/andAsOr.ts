import type { Expression, ExpressionOf } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { describeCondition, quoteExpression } from '../shared/quoting';
import { listExpressionMisreadings } from '../shared/targetMisreadings';

/** `decidingValue` is the operand value that settles the result alone. */
const CONFUSIONS = [
  { actual: '&&', assumed: '||', decidingValue: false, rule: 'needs both sides to be true, but' },
  { actual: '||', assumed: '&&', decidingValue: true, rule: 'needs only one true side, and' },
] as const;

type Confusion = (typeof CONFUSIONS)[number];

/** Replaces every operator of a chain such as `a || b || c`. */
function replaceOperators(expression: Expression, confusion: Confusion): Expression {
  if (expression.kind !== 'binary' || expression.operator !== confusion.actual) {
    return expression;
  }
  return {
    kind: 'binary',
    operator: confusion.assumed,
    left: replaceOperators(expression.left, confusion),
    right: replaceOperators(expression.right, confusion),
  };
}

function explainOperator(
  { actual, assumed, decidingValue, rule }: Confusion,
  condition: ExpressionOf<'binary'>,
  step: RecordedStep
): Explanation | null {
  const decidingOperand = [condition.left, condition.right].find(
    operand => step.values.get(operand) === decidingValue
  );
  if (decidingOperand === undefined) {
    return null;
  }
  const actualText = `\`${step.syntax.operators[actual].text}\``;
  const assumedText = `\`${step.syntax.operators[assumed].text}\``;
  const skipsCall = decidingOperand === condition.left && condition.right.kind === 'call';
  const consequence = skipsCall
    ? `, so ${quoteExpression(condition.right, step)} is not called`
    : '';
  return {
    statement: step.statement,
    premise: `${actualText} is read as ${assumedText} in ${quoteExpression(condition, step)}`,
    correction: `${actualText} ${rule} ${describeCondition(decidingOperand, step)}${consequence}.`,
  };
}

export const andAsOr: Misconception = {
  id: 'and-as-or',
  title: '“And” and “or” mixed up',
  classSummary: 'mixed up “and” and “or”',
  listMisreadings: ({ program }, { expressions }) =>
    CONFUSIONS.flatMap(confusion =>
      listExpressionMisreadings(program, {
        targets: expressions
          .filter(expression => expression.kind === 'binary')
          .filter(({ operator }) => operator === confusion.actual),
        rewriteTarget: condition => replaceOperators(condition, confusion),
        explainStep: (condition, step) => explainOperator(confusion, condition, step),
      })
    ),
};
