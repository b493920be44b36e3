import { EvaluationError } from '../evaluator/evaluationError';
import { ProgramError } from '../program/programError';
import { listInputNames } from '../program/traversal';
import type { Program } from '../program/tree';
import {
  formatTargetOutput,
  readOutputLine,
  type QuestionOf,
  type QuestionSolver,
} from './question';

export function createMatchingInputCountSolver(
  { inputs, output }: QuestionOf<'matching-input-count'>,
  program: Program
): QuestionSolver {
  const columns = listInputNames(program);
  if (inputs.some(input => input.length !== columns.length)) {
    throw new ProgramError(`each row of inputs must have ${columns.length} values`);
  }
  if (new Set(inputs.map(String)).size < inputs.length) {
    throw new EvaluationError('two rows of inputs are equal');
  }
  return {
    resultType: 'integer',
    findAnswer: run => String(inputs.filter(input => readOutputLine(run, input) === output).length),
    describeQuestion: () => ({
      prompt: `For how many of these inputs is ${formatTargetOutput(output)} printed?`,
      inputTable: { columns, rows: inputs.map(input => input.map(String)) },
    }),
    listTracedInputs: () => inputs,
  };
}
