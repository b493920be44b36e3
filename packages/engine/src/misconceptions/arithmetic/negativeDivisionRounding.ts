import { LANGUAGE_NAMES } from '../../displayNames';
import { FLOORED_DIVISION, TRUNCATED_DIVISION } from '../../evaluator/semantics';
import type { Lang } from '../../task';
import type { Explanation, Misconception } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { findOperation, printOperation, usesOperator, type Operation } from '../shared/operations';

const FLOORING = { division: FLOORED_DIVISION, direction: 'down', signSource: 'second' };
const TRUNCATION = { division: TRUNCATED_DIVISION, direction: 'toward zero', signSource: 'first' };

type Rounding = typeof FLOORING;

function getRoundings(lang: Lang): { actual: Rounding; assumed: Rounding } {
  return lang === 'py'
    ? { actual: FLOORING, assumed: TRUNCATION }
    : { actual: TRUNCATION, assumed: FLOORING };
}

function findRoundedOperation(steps: RecordedStep[], operator: '//' | '%'): Operation | null {
  return findOperation(
    steps,
    ({ expression, left, right }) =>
      expression.operator === operator && left * right < 0 && left % right !== 0
  );
}

function explainRounding(lang: Lang, steps: RecordedStep[]): Explanation | null {
  const quotient = findRoundedOperation(steps, '//');
  const remainder = findRoundedOperation(steps, '%');
  const operation = quotient ?? remainder;
  if (operation === null) {
    return null;
  }
  const { actual, assumed } = getRoundings(lang);
  const { step, left, right } = operation;
  const code = `\`${printOperation(operation)}\``;
  const language = LANGUAGE_NAMES[lang];
  if (operation === quotient) {
    return {
      statement: step.statement,
      premise: `a negative quotient is rounded ${assumed.direction}${remainder ? ', with a remainder to match' : ''}`,
      correction: `${language} rounds ${actual.direction}: ${code} is ${actual.division.calculateQuotient(left, right)}, not ${assumed.division.calculateQuotient(left, right)}.`,
    };
  }
  return {
    statement: step.statement,
    premise: `a remainder has the sign of the ${assumed.signSource} number`,
    correction: `In ${language} it has the sign of the ${actual.signSource}: ${code} is ${actual.division.calculateRemainder(left, right)}, not ${assumed.division.calculateRemainder(left, right)}.`,
  };
}

export const negativeDivisionRounding: Misconception = {
  id: 'negative-division-rounding',
  title: 'Negative division rounded the wrong way',
  classSummary: 'rounded a negative division the wrong way',
  listMisreadings: ({ lang }, nodes) => {
    if (!usesOperator(nodes, '//') && !usesOperator(nodes, '%')) {
      return [];
    }
    const semantics = getRoundings(lang).assumed.division;
    return [{ semantics, explain: steps => explainRounding(lang, steps) }];
  },
};
