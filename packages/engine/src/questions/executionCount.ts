import type { Step } from '../evaluator/machine';
import type { Listing } from '../printers/listingWriter';
import { ProgramError } from '../program/programError';
import { flattenBlock, getBlocks, listCalls } from '../program/traversal';
import type { Program } from '../program/tree';
import type { QuestionOf, QuestionSolver, Runner } from './question';

function countSteps(run: Runner, isMatch: (step: Step) => boolean): string {
  let stepCount = 0;
  run({
    onStep: step => {
      stepCount += isMatch(step) ? 1 : 0;
    },
  });
  return String(stepCount);
}

/** A statement has a step for each call in it, but exactly one step of its own. */
function isCountedStep({ kind, statement, call }: Step): boolean {
  const isOwnStep = statement.kind === 'procedure-call' ? call === statement.call : kind !== 'call';
  return isOwnStep && statement.isCounted === true;
}

function getCountedLine({ statementLines }: Listing): number {
  const [entry, ...otherEntries] = [...statementLines].filter(([statement]) => statement.isCounted);
  if (entry === undefined || otherEntries.length > 0) {
    throw new ProgramError(
      'execution-count needs functionName or exactly one markCounted statement'
    );
  }
  const [statement, { first, last }] = entry;
  if (getBlocks(statement).length > 0 || statement.kind === 'array-declaration' || first !== last) {
    throw new ProgramError('markCounted needs a simple statement that fits on one line');
  }
  return first;
}

function isCalledByFunction(functionName: string, { functions }: Program): boolean {
  const statements = functions.flatMap(({ body }) => flattenBlock(body));
  return statements.flatMap(listCalls).some(call => call.name === functionName);
}

export function createExecutionCountSolver(
  { functionName }: QuestionOf<'execution-count'>,
  program: Program
): QuestionSolver {
  if (functionName === undefined) {
    return {
      resultType: 'integer',
      findAnswer: run => countSteps(run, isCountedStep),
      describeQuestion: listing => ({
        prompt: `How many times does line ${getCountedLine(listing)} run?`,
      }),
    };
  }
  return {
    resultType: 'integer',
    findAnswer: run => countSteps(run, step => step.call?.name === functionName),
    describeQuestion: () => ({
      prompt: isCalledByFunction(functionName, program)
        ? `How many times is ${functionName} called, counting the first call?`
        : `How many times is ${functionName} called?`,
    }),
  };
}
