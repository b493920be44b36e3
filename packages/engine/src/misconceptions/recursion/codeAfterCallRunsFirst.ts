import type { TaskInstance } from '../../generator/taskInstance';
import { mapProgram } from '../../program/mapProgram';
import { flattenBlock, getBlocks } from '../../program/traversal';
import type { Statement } from '../../program/tree';
import type { Explanation, Misconception, Misreading } from '../misconception';
import type { RecordedStep } from '../recordSteps';
import { quoteStatement } from '../shared/quoting';
import { listRecursiveFunctions } from './listRecursiveFunctions';

function containsProcedureCall(statement: Statement): boolean {
  return flattenBlock([statement]).some(({ kind }) => kind === 'procedure-call');
}

function explainOrder(
  instance: TaskInstance,
  outputs: Statement[],
  steps: RecordedStep[]
): Explanation | null {
  const step = steps.find(
    ({ kind, statement }) => kind === 'output' && outputs.includes(statement)
  );
  if (step === undefined) {
    return null;
  }
  return {
    statement: step.statement,
    premise: `${quoteStatement(step.statement, instance)} runs before the call above it`,
    correction: `It waits until that call has completely finished, so the first value it prints is ${String(step.result)}.`,
  };
}

/** Moves the output statements that follow the first call of `block` in front of that call. */
function listBlockMisreadings(instance: TaskInstance, block: Statement[]): Misreading[] {
  const callIndex = block.findIndex(containsProcedureCall);
  const remainder = callIndex < 0 ? [] : block.slice(callIndex);
  const outputs = remainder.filter(({ kind }) => kind === 'output');
  if (outputs.length === 0) {
    return [];
  }
  const otherStatements = remainder.filter(({ kind }) => kind !== 'output');
  const reorderedBlock = [...block.slice(0, callIndex), ...outputs, ...otherStatements];
  const program = mapProgram(instance.program, {
    mapBlock: (mapped, original) => (original === block ? reorderedBlock : mapped),
  });
  return [{ program, explain: steps => explainOrder(instance, outputs, steps) }];
}

export const codeAfterCallRunsFirst: Misconception = {
  id: 'code-after-call-runs-first',
  title: 'Line after a call ran too early',
  classSummary: 'ran the line after a recursive call too early',
  listMisreadings: instance =>
    listRecursiveFunctions(instance.program)
      .flatMap(({ body }) => [body, ...flattenBlock(body).flatMap(getBlocks)])
      .flatMap(block => listBlockMisreadings(instance, block)),
};
