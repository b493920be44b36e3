import type { TaskInstance } from '../../generator/taskInstance';
import { addOffset } from '../../program/expressions';
import { replaceStatement } from '../../program/mapProgram';
import { hasJump, isLoop } from '../../program/traversal';
import type { StatementOf } from '../../program/tree';
import type { Explanation, Misconception, Misreading } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import { describeCondition, quoteExpression } from '../shared/quoting';
import { describeRange } from './describeRange';

function explainForLoop(
  { semantics }: TaskInstance,
  loop: StatementOf<'for'>,
  steps: RecordedStep[]
): Explanation | null {
  const exits = filterSteps(steps, loop).filter(step => step.kind === 'loop-end');
  const [exit] = exits;
  if (exit === undefined) {
    return null;
  }
  const extraValue = Number(exit.result);
  const extraStep = `\`${loop.counter} = ${extraValue}\``;
  return {
    statement: loop,
    premise: exits.every(step => step.result === extraValue)
      ? `the loop also runs for ${extraStep}`
      : `the loop always takes one extra step, the first time for ${extraStep}`,
    correction: describeRange(loop, exit, semantics),
  };
}

function explainWhileLoop(loop: StatementOf<'while'>, steps: RecordedStep[]): Explanation | null {
  const exit = filterSteps(steps, loop).find(step => step.result === false);
  if (exit === undefined) {
    return null;
  }
  return {
    statement: loop,
    premise: `the loop runs once more after ${quoteExpression(loop.condition, exit)} turns false`,
    correction: `${describeCondition(loop.condition, exit)}, so the loop ends there.`,
  };
}

function listLoopMisreadings(
  instance: TaskInstance,
  loop: StatementOf<'for' | 'while'>
): Misreading[] {
  if (loop.kind === 'for') {
    const program = replaceStatement(instance.program, loop, {
      ...loop,
      bound: addOffset(loop.bound, loop.step),
    });
    return [{ program, explain: steps => explainForLoop(instance, loop, steps) }];
  }
  if (hasJump(loop.body, 'break') || hasJump(loop.body, 'continue')) {
    return [];
  }
  const program = replaceStatement(instance.program, loop, [loop, ...loop.body]);
  return [{ program, explain: steps => explainWhileLoop(loop, steps) }];
}

export const loopExtraIteration: Misconception = {
  id: 'loop-extra-iteration',
  title: 'Loop ran one step too far',
  classSummary: 'ran the loop one step too far',
  listMisreadings: (instance, { statements }) =>
    statements.filter(isLoop).flatMap(loop => listLoopMisreadings(instance, loop)),
};
