import type { TaskInstance } from '../../generator/taskInstance';
import { printExpression } from '../../printers/printExpression';
import { addOffset } from '../../program/expressions';
import { replaceStatement } from '../../program/mapProgram';
import { hasJump, isLoop, listStatements } from '../../program/traversal';
import type { StatementOf } from '../../program/tree';
import { printRangeWithValues, printWithValues } from '../../trace/stepText';
import type { Explanation, Misconception, Misreading } from '../misconception';
import { recordSteps } from '../recordSteps';

function explainForLoop(instance: TaskInstance, loop: StatementOf<'for'>): Explanation | null {
  const exits = recordSteps(instance, loop).filter(step => step.kind === 'loop-end');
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
    correction: `\`${printRangeWithValues(loop, exit)}\` stops before ${extraValue}.`,
  };
}

function explainWhileLoop(instance: TaskInstance, loop: StatementOf<'while'>): Explanation | null {
  const exit = recordSteps(instance, loop).find(step => step.result === false);
  if (exit === undefined) {
    return null;
  }
  return {
    statement: loop,
    premise: `the loop runs once more after \`${printExpression(loop.condition, exit)}\` turns false`,
    correction: `\`${printWithValues(loop.condition, exit)}\` is false, so the loop ends there.`,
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
    return [{ program, explain: () => explainForLoop(instance, loop) }];
  }
  if (hasJump(loop.body, 'break') || hasJump(loop.body, 'continue')) {
    return [];
  }
  const program = replaceStatement(instance.program, loop, [loop, ...loop.body]);
  return [{ program, explain: () => explainWhileLoop(instance, loop) }];
}

export const loopExtraIteration: Misconception = {
  id: 'loop-extra-iteration',
  title: 'Loop ran one step too far',
  classSummary: 'ran the loop one step too far',
  listMisreadings: instance =>
    listStatements(instance.program)
      .filter(isLoop)
      .flatMap(loop => listLoopMisreadings(instance, loop)),
};
