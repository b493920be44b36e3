import type { TaskInstance } from '../../generator/taskInstance';
import type { Explanation, Misconception } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { findOperation, printOperation, usesOperator } from '../shared/operations';

function explainFraction(instance: TaskInstance, steps: RecordedStep[]): Explanation | null {
  const division = findOperation(
    steps,
    ({ expression, left, right }) => expression.operator === '//' && left % right !== 0
  );
  if (division === null) {
    return null;
  }
  const { hasOverloadedDivision, operators } = instance.listing.syntax;
  const subject = hasOverloadedDivision
    ? '`/` between two integers'
    : `\`${operators['//'].text}\``;
  const quotient = instance.semantics.calculateQuotient(division.left, division.right);
  return {
    statement: division.step.statement,
    premise: `${subject} keeps the fraction`,
    correction: `It always gives a whole number: \`${printOperation(division)}\` is ${quotient}.`,
  };
}

export const integerDivisionKeepsFraction: Misconception = {
  id: 'integer-division-keeps-fraction',
  title: 'Integer division drops the fraction',
  classSummary: 'kept the fraction in an integer division',
  listMisreadings: (instance, nodes) => {
    if (!usesOperator(nodes, '//')) {
      return [];
    }
    return [
      {
        semantics: { calculateQuotient: (dividend, divisor) => dividend / divisor },
        explain: steps => explainFraction(instance, steps),
      },
    ];
  },
};
