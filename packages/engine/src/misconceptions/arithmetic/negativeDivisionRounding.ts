import { LANGUAGE_NAMES } from '../../displayNames';
import { FLOORED_DIVISION, TRUNCATED_DIVISION } from '../../evaluator/semantics';
import type { TaskInstance } from '../../generator/taskInstance';
import type { Explanation, Misconception } from '../misconception';
import { findOperation, printOperation, usesOperator, type Operation } from '../operations';

const FLOORING = { division: FLOORED_DIVISION, direction: 'down', signSource: 'second' };
const TRUNCATION = { division: TRUNCATED_DIVISION, direction: 'toward zero', signSource: 'first' };

type Rounding = typeof FLOORING;

function dependsOnRounding({ expression, left, right }: Operation): boolean {
  return ['//', '%'].includes(expression.operator) && left * right < 0 && left % right !== 0;
}

function explainRounding(
  instance: TaskInstance,
  actual: Rounding,
  assumed: Rounding
): Explanation | null {
  const operation = findOperation(instance, dependsOnRounding);
  if (operation === null) {
    return null;
  }
  const { step, expression, left, right } = operation;
  const code = `\`${printOperation(operation)}\``;
  const language = LANGUAGE_NAMES[instance.lang];
  if (expression.operator === '//') {
    return {
      statement: step.statement,
      premise: `${code} is rounded ${assumed.direction}`,
      correction: `${language} rounds it ${actual.direction}, to ${actual.division.calculateQuotient(left, right)}.`,
    };
  }
  return {
    statement: step.statement,
    premise: `${code} is ${assumed.division.calculateRemainder(left, right)}`,
    correction: `In ${language} a remainder has the sign of the ${actual.signSource} number, so it is ${actual.division.calculateRemainder(left, right)}.`,
  };
}

export const negativeDivisionRounding: Misconception = {
  id: 'negative-division-rounding',
  title: 'Negative division rounded the wrong way',
  classSummary: 'rounded a negative division the wrong way',
  listMisreadings: instance => {
    if (!usesOperator(instance.program, '//') && !usesOperator(instance.program, '%')) {
      return [];
    }
    const [actual, assumed] =
      instance.lang === 'py' ? [FLOORING, TRUNCATION] : [TRUNCATION, FLOORING];
    return [
      { semantics: assumed.division, explain: () => explainRounding(instance, actual, assumed) },
    ];
  },
};
