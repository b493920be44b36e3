import type { TaskInstance } from '../../generator/taskInstance';
import { createBranch, declareVariable, returnValue } from '../../program/builders';
import { mapProgram } from '../../program/mapProgram';
import { flattenBlock, isLoop } from '../../program/traversal';
import type { Program, Statement } from '../../program/tree';
import type { Explanation, Misconception, Misreading } from '../misconception';
import { findFirstReturn, type RecordedStep } from '../recordSteps';
import { printRecordedValue, quoteStatement } from '../shared/quoting';

/** No template can use these names, because they have an underscore. */
const RESULT_NAME = 'last_result';
const FLAG_NAME = 'has_result';

/** Makes `loop` run to its end, and then return the value of the last of `returns` that ran. */
function deferReturns(program: Program, loop: Statement, returns: Statement[]): Program {
  return mapProgram(program, {
    mapStatement: (statement, original) => {
      if (original === loop) {
        const deferredReturn = createBranch(FLAG_NAME, [returnValue(RESULT_NAME)]);
        return [declareVariable(FLAG_NAME, 'false'), statement, deferredReturn];
      }
      if (statement.kind !== 'return' || statement.value === null || !returns.includes(original)) {
        return statement;
      }
      const { value, isCounted } = statement;
      return [
        { kind: 'declaration', name: RESULT_NAME, value, isCounted },
        declareVariable(FLAG_NAME, 'true'),
      ];
    },
  });
}

function explainReturn(
  instance: TaskInstance,
  returns: Statement[],
  steps: RecordedStep[]
): Explanation | null {
  const firstReturn = findFirstReturn(steps, returns);
  if (firstReturn === null) {
    return null;
  }
  const { step, value } = firstReturn;
  return {
    statement: step.statement,
    premise: `the loop goes on after ${quoteStatement(step.statement, instance)} and the last match counts`,
    correction: `That line leaves \`${step.scope.functionName}\` at the first match, here with the result ${printRecordedValue(value, step)}.`,
  };
}

function listLoopMisreadings(instance: TaskInstance, loop: Statement): Misreading[] {
  const returns = flattenBlock([loop]).filter(statement => statement.kind === 'return');
  if (returns.length === 0) {
    return [];
  }
  const program = deferReturns(instance.program, loop, returns);
  return [{ program, explain: steps => explainReturn(instance, returns, steps) }];
}

export const returnDoesNotLeaveLoop: Misconception = {
  id: 'return-does-not-leave-loop',
  title: 'Loop went on after a return',
  classSummary: 'went on with the loop after a return',
  listMisreadings: instance =>
    instance.program.functions
      .flatMap(({ body }) => body.filter(isLoop))
      .flatMap(loop => listLoopMisreadings(instance, loop)),
};
