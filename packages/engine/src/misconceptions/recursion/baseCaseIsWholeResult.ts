import { mapProgram } from '../../program/mapProgram';
import { flattenBlock, listCalls } from '../../program/traversal';
import type { Program, Statement } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import { findFirstReturn, type RecordedStep } from '../recordSteps';
import { quoteWithValues } from '../shared/quoting';
import { listRecursiveFunctions } from './listRecursiveFunctions';

/** Maps each `return n * f(n - 1)` to `return f(n - 1)`. */
function collectReplacements(program: Program): Map<Statement, Statement> {
  const functions = listRecursiveFunctions(program);
  const returns = functions
    .flatMap(({ body }) => flattenBlock(body))
    .filter(statement => statement.kind === 'return');
  const replacements = new Map<Statement, Statement>();
  for (const statement of returns) {
    const value = listCalls(statement).find(call =>
      functions.some(({ name }) => name === call.name)
    );
    if (value !== undefined && value !== statement.value) {
      replacements.set(statement, { ...statement, value });
    }
  }
  return replacements;
}

function explainUnwinding(returns: Statement[], steps: RecordedStep[]): Explanation | null {
  const firstReturn = findFirstReturn(steps, returns);
  if (firstReturn === null) {
    return null;
  }
  const { step, value } = firstReturn;
  return {
    statement: step.statement,
    premise: 'the first value to be returned is the final result',
    correction: `The earlier calls are still waiting to finish their own calculations, starting with ${quoteWithValues(value, step)}.`,
  };
}

export const baseCaseIsWholeResult: Misconception = {
  id: 'base-case-is-whole-result',
  title: 'Base case taken as the whole result',
  classSummary: 'took the base case for the whole result',
  listMisreadings: instance => {
    const replacements = collectReplacements(instance.program);
    // The misconception concerns the result, so it explains no count of calls.
    if (replacements.size === 0 || instance.question.kind === 'execution-count') {
      return [];
    }
    const program = mapProgram(instance.program, {
      mapStatement: (statement, original) => replacements.get(original) ?? statement,
    });
    return [{ program, explain: steps => explainUnwinding([...replacements.keys()], steps) }];
  },
};
