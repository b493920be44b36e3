import type { TaskInstance } from '../../generator/taskInstance';
import type { BinaryOperator } from '../../program/tree';
import type { Explanation, Misconception, Misreading } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { findOperation, printOperation, usesOperator } from '../shared/operations';

function explainConfusion(
  instance: TaskInstance,
  misreadOperators: BinaryOperator[],
  steps: RecordedStep[]
): Explanation | null {
  const { calculateQuotient, calculateRemainder } = instance.semantics;
  const operation = findOperation(
    steps,
    ({ expression, left, right }) =>
      misreadOperators.includes(expression.operator) &&
      calculateQuotient(left, right) !== calculateRemainder(left, right)
  );
  if (operation === null) {
    return null;
  }
  const { step, expression } = operation;
  const { operators } = step.syntax;
  const [actual, assumed] =
    expression.operator === '%' ? ['remainder', 'quotient'] : ['quotient', 'remainder'];
  const operator = `\`${operators[expression.operator].text}\``;
  const example = `\`${printOperation(operation)}\` is ${Number(step.values.get(expression))}`;
  if (misreadOperators.length > 1) {
    return {
      statement: step.statement,
      premise: `\`${operators['//'].text}\` and \`${operators['%'].text}\` change places`,
      correction: `${operator} gives the ${actual}: ${example}.`,
    };
  }
  return {
    statement: step.statement,
    premise: `${operator} is read as the ${assumed} of a division`,
    correction: `It gives the ${actual}: ${example}.`,
  };
}

function createMisreading(instance: TaskInstance, misreadOperators: BinaryOperator[]): Misreading {
  const { calculateQuotient, calculateRemainder } = instance.semantics;
  return {
    semantics: {
      calculateQuotient: misreadOperators.includes('//') ? calculateRemainder : calculateQuotient,
      calculateRemainder: misreadOperators.includes('%') ? calculateQuotient : calculateRemainder,
    },
    explain: steps => explainConfusion(instance, misreadOperators, steps),
  };
}

export const remainderAsQuotient: Misconception = {
  id: 'remainder-as-quotient',
  title: 'Remainder and quotient mixed up',
  classSummary: 'mixed up the remainder and the quotient',
  listMisreadings: (instance, nodes) => {
    const operators = (['%', '//'] as const).filter(operator => usesOperator(nodes, operator));
    const misreadings = operators.map(operator => createMisreading(instance, [operator]));
    return operators.length > 1
      ? [...misreadings, createMisreading(instance, operators)]
      : misreadings;
  },
};
