import { breakLoop } from '../../program/builders';
import { hasJump } from '../../program/traversal';
import type { StatementOf } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import { quoteWithValues } from '../shared/quoting';
import { listStatementMisreadings } from '../shared/targetMisreadings';

function explainRepetition(loop: StatementOf<'while'>, steps: RecordedStep[]): Explanation | null {
  const secondTest = filterSteps(steps, loop).find(
    (test, index, tests) => test.result === true && tests[index - 1]?.result === true
  );
  if (secondTest === undefined) {
    return null;
  }
  return {
    statement: loop,
    premise: '`while` runs only once, like `if`',
    correction: `After the first step ${quoteWithValues(loop.condition, secondTest)} is still true, so the loop runs again.`,
  };
}

export const whileRunsOnce: Misconception = {
  id: 'while-runs-once',
  title: 'While loop ran only once',
  classSummary: 'ran a while loop only once',
  listMisreadings: ({ program }, { statements }) =>
    listStatementMisreadings(program, {
      targets: statements
        .filter(statement => statement.kind === 'while')
        .filter(loop => !hasJump(loop.body, 'continue')),
      rewriteTarget: loop => ({ ...loop, body: [...loop.body, breakLoop()] }),
      explainTarget: explainRepetition,
    }),
};
