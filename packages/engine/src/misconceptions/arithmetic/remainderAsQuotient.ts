import type { TaskInstance } from '../../generator/taskInstance';
import type { BinaryOperator } from '../../program/tree';
import type { Explanation, Misconception, Misreading } from '../misconception';
import { findOperation, printOperation, usesOperator } from '../operations';

function explainConfusion(
  instance: TaskInstance,
  misreadOperators: BinaryOperator[]
): Explanation | null {
  const { calculateQuotient, calculateRemainder } = instance.semantics;
  const operation = findOperation(
    instance,
    ({ expression, left, right }) =>
      misreadOperators.includes(expression.operator) &&
      calculateQuotient(left, right) !== calculateRemainder(left, right)
  );
  if (operation === null) {
    return null;
  }
  const { step, expression, left, right } = operation;
  const { operators } = step.syntax;
  const quotient = `the quotient, ${calculateQuotient(left, right)}`;
  const remainder = `the remainder, ${calculateRemainder(left, right)}`;
  const [actual, assumed] =
    expression.operator === '%' ? [remainder, quotient] : [quotient, remainder];
  const code = `\`${printOperation(operation)}\``;
  if (misreadOperators.length > 1) {
    return {
      statement: step.statement,
      premise: `\`${operators['//'].text}\` and \`${operators['%'].text}\` change places`,
      correction: `${code} is ${actual}.`,
    };
  }
  return {
    statement: step.statement,
    premise: `${code} is read as ${assumed}`,
    correction: `\`${operators[expression.operator].text}\` gives ${actual}.`,
  };
}

function createMisreading(instance: TaskInstance, misreadOperators: BinaryOperator[]): Misreading {
  const { calculateQuotient, calculateRemainder } = instance.semantics;
  return {
    semantics: {
      calculateQuotient: misreadOperators.includes('//') ? calculateRemainder : calculateQuotient,
      calculateRemainder: misreadOperators.includes('%') ? calculateQuotient : calculateRemainder,
    },
    explain: () => explainConfusion(instance, misreadOperators),
  };
}

export const remainderAsQuotient: Misconception = {
  id: 'remainder-as-quotient',
  title: 'Remainder and quotient mixed up',
  classSummary: 'mixed up the remainder and the quotient',
  listMisreadings: instance => {
    const operators = (['%', '//'] as const).filter(operator =>
      usesOperator(instance.program, operator)
    );
    const misreadings = operators.map(operator => createMisreading(instance, [operator]));
    return operators.length > 1
      ? [...misreadings, createMisreading(instance, operators)]
      : misreadings;
  },
};
