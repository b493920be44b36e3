import { ProgramError } from '../program/programError';
import { isLoop } from '../program/traversal';
import type { Program, Statement } from '../program/tree';
import type { ResultType } from '../task';
import { listPrintedValues } from './printedValues';
import { SEPARATOR_HINT, type QuestionSolver } from './question';

function countStatementValues(statement: Statement): number {
  if (statement.kind === 'branch') {
    return Math.max(countValues(statement.thenBody), countValues(statement.elseBody));
  }
  if (isLoop(statement)) {
    return countValues(statement.body) > 0 ? Infinity : 0;
  }
  return statement.kind === 'output' ? statement.values.length : 0;
}

/** Returns the most values that `block` can print. */
function countValues(block: Statement[]): number {
  return block.reduce((sum, statement) => sum + countStatementValues(statement), 0);
}

function getResultType(program: Program): ResultType {
  const printedValues = listPrintedValues(program);
  const printsReal = printedValues.some(({ type }) => type === 'real');
  const printsText = printedValues.some(
    ({ type, statement }) => type === 'string' || type === 'boolean' || statement.terminator === ''
  );
  if (printsReal && printsText) {
    throw new ProgramError('a program prints either reals or text, since they match differently');
  }
  if (printsText) {
    return 'text';
  }
  return printsReal ? 'real' : 'integer';
}

/** Depends on the listing alone, never on a run, so it reveals nothing about the answer. */
function getAnswerHint({ main, functions }: Program, resultType: ResultType): string | null {
  const canPrintSeveral =
    countValues(main.body) > 1 || functions.some(({ body }) => countValues(body) > 0);
  if (resultType !== 'text') {
    return canPrintSeveral ? SEPARATOR_HINT : null;
  }
  return canPrintSeveral
    ? 'Write it exactly as printed, with a space for each new line.'
    : 'Write it exactly as printed.';
}

export function createOutputSolver(program: Program): QuestionSolver {
  const resultType = getResultType(program);
  return {
    resultType,
    findAnswer: run => run().output,
    describeQuestion: () => ({
      prompt: 'What will be printed?',
      answerHint: getAnswerHint(program, resultType),
    }),
  };
}
