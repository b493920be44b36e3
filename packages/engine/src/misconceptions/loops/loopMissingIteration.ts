import type { TaskInstance } from '../../generator/taskInstance';
import { assignValue, declareVariable } from '../../program/builders';
import { addOffset, createBinary, isInLoopRange } from '../../program/expressions';
import { replaceStatement } from '../../program/mapProgram';
import { parseExpression } from '../../program/parseExpression';
import { hasJump, isLoop, listInputNames, listStatements } from '../../program/traversal';
import type { StatementOf } from '../../program/tree';
import { printRangeWithValues, printWithValues } from '../../trace/stepText';
import type { Explanation, Misconception, Misreading } from '../misconception';
import { recordSteps, type RecordedStep } from '../recordSteps';

/** No template can use this name, because it has an underscore. */
const COUNTER_NAME = 'iteration_count';

function isLastIteration(
  loop: StatementOf<'for'>,
  { kind, result, values }: RecordedStep
): boolean {
  const bound = Number(values.get(loop.bound));
  return kind === 'loop-next' && !isInLoopRange(loop, Number(result) + loop.step, bound);
}

function explainForLoop(instance: TaskInstance, loop: StatementOf<'for'>): Explanation | null {
  const lastIterations = recordSteps(instance, loop).filter(step => isLastIteration(loop, step));
  const [lastIteration] = lastIterations;
  if (lastIteration === undefined) {
    return null;
  }
  const lastValue = Number(lastIteration.result);
  const lastStep = `\`${loop.counter} = ${lastValue}\``;
  return {
    statement: loop,
    premise: lastIterations.every(step => step.result === lastValue)
      ? `the loop stops before ${lastStep}`
      : `the loop always stops one step early, the first time before ${lastStep}`,
    correction: `\`${printRangeWithValues(loop, lastIteration)}\` includes ${lastValue}.`,
  };
}

function shortenForLoop(instance: TaskInstance, loop: StatementOf<'for'>): Misreading[] {
  const program = replaceStatement(instance.program, loop, {
    ...loop,
    bound: addOffset(loop.bound, -loop.step),
  });
  return [{ program, explain: () => explainForLoop(instance, loop) }];
}

/** Applies to a loop that is entered once, since only then is its iteration count a constant. */
function shortenWhileLoop(instance: TaskInstance, loop: StatementOf<'while'>): Misreading[] {
  if (hasJump(loop.body, 'break') || listInputNames(instance.program).length > 0) {
    return [];
  }
  const tests = recordSteps(instance, loop).filter(step => step.kind === 'condition');
  const iterationCount = tests.findIndex(step => step.result === false);
  const lastIteration = tests[iterationCount - 1];
  if (lastIteration === undefined || iterationCount !== tests.length - 1) {
    return [];
  }
  const limit = parseExpression(`${COUNTER_NAME} < ${iterationCount - 1}`);
  const program = replaceStatement(instance.program, loop, [
    declareVariable(COUNTER_NAME, 0),
    {
      ...loop,
      condition: createBinary(loop.condition, '&&', limit),
      body: [assignValue(COUNTER_NAME, '+=', 1), ...loop.body],
    },
  ]);
  const explain = (): Explanation => ({
    statement: loop,
    premise: 'the loop skips its last step',
    correction: `\`${printWithValues(loop.condition, lastIteration)}\` is still true, so the loop runs once more.`,
  });
  return [{ program, explain }];
}

export const loopMissingIteration: Misconception = {
  id: 'loop-missing-iteration',
  title: 'Loop stopped one step early',
  classSummary: 'stopped the loop one step early',
  listMisreadings: instance =>
    listStatements(instance.program)
      .filter(isLoop)
      .flatMap(loop =>
        loop.kind === 'for' ? shortenForLoop(instance, loop) : shortenWhileLoop(instance, loop)
      ),
};
