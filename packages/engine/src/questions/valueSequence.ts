import { EvaluationError } from '../evaluator/evaluationError';
import type { Semantics } from '../evaluator/semantics';
import { formatValue, type Value } from '../evaluator/values';
import { ProgramError } from '../program/programError';
import type { Program } from '../program/tree';
import { getAskedVariableType } from './askedVariable';
import { SEPARATOR_HINT, type QuestionOf, type QuestionSolver, type Runner } from './question';

function collectValues(run: Runner, variable: string): Value[] {
  const values: Value[] = [];
  run({
    onStep: ({ write, result }, { frame }) => {
      const isFunctionLocal = frame.caller !== null && frame.scope.variables.has(variable);
      if (write?.name !== variable || result === undefined || isFunctionLocal) {
        return;
      }
      // A trace table may or may not repeat an unchanged value, so such a draw has two answers.
      if (result === write.previousValue) {
        throw new EvaluationError(`"${variable}" is assigned the value that it already has`);
      }
      values.push(result);
    },
  });
  return values;
}

export function createValueSequenceSolver(
  { variable }: QuestionOf<'value-sequence'>,
  program: Program,
  semantics: Semantics
): QuestionSolver {
  const type = getAskedVariableType(variable, program);
  if (type !== 'integer' && type !== 'real') {
    throw new ProgramError(`value-sequence variable "${variable}" must be a number`);
  }
  return {
    resultType: type,
    findAnswer: run =>
      collectValues(run, variable)
        .map(value => formatValue(value, type, semantics))
        .join(' '),
    describeQuestion: () => ({
      // The starting value decides the answer, and a multiple-choice task shows no hint.
      prompt: `Which values does ${variable} take, in order, including its starting value?`,
      answerHint: SEPARATOR_HINT,
    }),
  };
}
