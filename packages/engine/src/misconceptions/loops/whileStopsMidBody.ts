import { breakLoop } from '../../program/builders';
import { listCalls } from '../../program/traversal';
import type { Statement, StatementOf } from '../../program/tree';
import type { Explanation, Misconception } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import { assignsAnyName, listReadNames } from '../shared/programQueries';
import { quoteExpression, quoteWithValues } from '../shared/quoting';
import { listStatementMisreadings } from '../shared/targetMisreadings';

type WhileLoop = StatementOf<'while'>;

/** Returns the statements of the body, other than the last, that can change the condition. */
function listEarlyUpdates({ condition, body }: WhileLoop): Statement[] {
  const conditionNames = listReadNames(condition);
  return body.slice(0, -1).filter(statement => assignsAnyName([statement], conditionNames));
}

function insertExitTests(loop: WhileLoop): WhileLoop {
  const { condition } = loop;
  const updates = listEarlyUpdates(loop);
  const exitTest: Statement = { kind: 'branch', condition, thenBody: [], elseBody: [breakLoop()] };
  const body = loop.body.flatMap(statement =>
    updates.includes(statement) ? [statement, exitTest] : statement
  );
  return { ...loop, body };
}

function explainExit(loop: WhileLoop, steps: RecordedStep[]): Explanation | null {
  const exit = filterSteps(steps, loop).find(
    (test, index, tests) => test.result === false && tests[index - 1]?.result === true
  );
  if (exit === undefined) {
    return null;
  }
  return {
    statement: loop,
    premise: `the loop stops in mid-step, the moment ${quoteExpression(loop.condition, exit)} turns false`,
    correction: `The condition is tested only between steps, so the whole step runs before ${quoteWithValues(loop.condition, exit)} ends the loop.`,
  };
}

export const whileStopsMidBody: Misconception = {
  id: 'while-stops-mid-body',
  title: 'Loop stopped in the middle of a step',
  classSummary: 'stopped a while loop in the middle of a step',
  listMisreadings: ({ program }, { statements }) =>
    listStatementMisreadings(program, {
      targets: statements
        .filter(statement => statement.kind === 'while')
        // An extra test would repeat the side effects of a call.
        .filter(loop => listEarlyUpdates(loop).length > 0 && listCalls(loop).length === 0),
      rewriteTarget: insertExitTests,
      explainTarget: explainExit,
    }),
};
