import type { TaskInstance } from '../../generator/taskInstance';
import type { Explanation, Misconception } from '../misconception';
import { findOperation, printOperation, usesOperator } from '../operations';

function explainFraction(instance: TaskInstance): Explanation | null {
  const division = findOperation(
    instance,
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
    premise: `\`${printOperation(division)}\` keeps its fraction`,
    correction: `${subject} always gives a whole number, here ${quotient}.`,
  };
}

export const integerDivisionKeepsFraction: Misconception = {
  id: 'integer-division-keeps-fraction',
  title: 'Integer division drops the fraction',
  classSummary: 'kept the fraction in an integer division',
  listMisreadings: instance => {
    if (!usesOperator(instance.program, '//')) {
      return [];
    }
    return [
      {
        semantics: { calculateQuotient: (dividend, divisor) => dividend / divisor },
        explain: () => explainFraction(instance),
      },
    ];
  },
};
