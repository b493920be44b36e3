import type { RunResult } from '../evaluator/runProgram';
import type { Semantics } from '../evaluator/semantics';
import { formatValue, type Value } from '../evaluator/values';
import type { Syntax } from '../printers/syntax';
import { ProgramError } from '../program/programError';
import type { Program } from '../program/tree';
import { getShape } from '../program/valueTypes';
import { getAskedVariableType } from './askedVariable';
import type { QuestionOf, QuestionSolver } from './question';

function getFinalValue(name: string, { variables, globals }: RunResult): Value | null {
  return variables.get(name) ?? globals.get(name) ?? null;
}

function describeVariables(
  names: string[],
  dimensionCount: number,
  { arrayTerm }: Syntax
): { prompt: string; answerHint?: string } {
  const lastName = names[names.length - 1];
  if (names.length > 1) {
    return {
      prompt: `What are the final values of ${names.slice(0, -1).join(', ')} and ${lastName}?`,
      answerHint: 'Write them in that order, separated by spaces.',
    };
  }
  if (dimensionCount === 0) {
    return { prompt: `What is the final value of ${lastName}?` };
  }
  const order = dimensionCount === 1 ? 'in order' : 'row by row';
  return {
    prompt: `What are the final values in the ${arrayTerm} ${lastName}?`,
    answerHint: `Write only its values, ${order}, separated by spaces.`,
  };
}

export function createFinalValueSolver(
  question: QuestionOf<'final-value'>,
  program: Program,
  semantics: Semantics
): QuestionSolver {
  const variables = question.variables.map(name => ({
    name,
    type: getAskedVariableType(name, program),
  }));
  const dimensionCount = variables.flatMap(({ type }) => getShape(type)).length;
  if (dimensionCount > 0 && variables.length > 1) {
    throw new ProgramError('a final-value question about an array must name no other variable');
  }
  return {
    resultType: variables.some(({ type }) => type === 'real') ? 'real' : 'integer',
    findAnswer: run => {
      const result = run();
      return variables
        .map(({ name, type }) => formatValue(getFinalValue(name, result), type, semantics))
        .join(' ');
    },
    describeQuestion: ({ syntax }) => describeVariables(question.variables, dimensionCount, syntax),
  };
}
