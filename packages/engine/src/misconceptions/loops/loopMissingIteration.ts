import { observeRun, type TaskInstance } from '../../generator/taskInstance';
import { assignValue, declareVariable } from '../../program/builders';
import {
  addOffset,
  createBinary,
  getLiteralNumber,
  isInLoopRange,
} from '../../program/expressions';
import { replaceStatement } from '../../program/mapProgram';
import { parseExpression } from '../../program/parseExpression';
import { hasJump, isLoop, listInputNames } from '../../program/traversal';
import type { StatementOf } from '../../program/tree';
import type { Explanation, Misconception, Misreading } from '../misconception';
import { filterSteps, type RecordedStep } from '../recordSteps';
import { quoteWithValues } from '../shared/quoting';
import { describeRange } from './describeRange';

/** No template can use this name, because it has an underscore. */
const COUNTER_NAME = 'iteration_count';

function isLastIteration(
  loop: StatementOf<'for'>,
  { kind, result, values }: RecordedStep
): boolean {
  const bound = Number(values.get(loop.bound));
  return kind === 'loop-next' && !isInLoopRange(loop, Number(result) + loop.step, bound);
}

function explainForLoop(
  { semantics }: TaskInstance,
  loop: StatementOf<'for'>,
  steps: RecordedStep[]
): Explanation | null {
  const lastIterations = filterSteps(steps, loop).filter(step => isLastIteration(loop, step));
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
    correction: describeRange(loop, lastIteration, semantics),
  };
}

function skipFirstIteration({ program }: TaskInstance, loop: StatementOf<'for'>): Misreading {
  const { counter, start, step } = loop;
  return {
    program: replaceStatement(program, loop, { ...loop, start: addOffset(start, step) }),
    explain: () => ({
      statement: loop,
      premise: `the loop starts at \`${counter} = ${step}\``,
      correction: `It really starts one step earlier, at \`${counter} = 0\`.`,
    }),
  };
}

/** Drops the last iteration or, from a loop that counts from 0, the first. */
function shortenForLoop(instance: TaskInstance, loop: StatementOf<'for'>): Misreading[] {
  const program = replaceStatement(instance.program, loop, {
    ...loop,
    bound: addOffset(loop.bound, -loop.step),
  });
  const earlyExit: Misreading = {
    program,
    explain: steps => explainForLoop(instance, loop, steps),
  };
  return getLiteralNumber(loop.start) === 0
    ? [earlyExit, skipFirstIteration(instance, loop)]
    : [earlyExit];
}

function explainWhileLoop(loop: StatementOf<'while'>, steps: RecordedStep[]): Explanation | null {
  const lastIteration = filterSteps(steps, loop)
    .reverse()
    .find(test => test.result === true);
  if (lastIteration === undefined) {
    return null;
  }
  return {
    statement: loop,
    premise: 'the loop skips its last step',
    correction: `${quoteWithValues(loop.condition, lastIteration)} is still true, so the loop runs once more.`,
  };
}

function listConditionResults(instance: TaskInstance, loop: StatementOf<'while'>): boolean[] {
  const results: boolean[] = [];
  observeRun(instance, [], ({ kind, statement, result }) => {
    if (statement === loop && kind === 'condition') {
      results.push(result === true);
    }
  });
  return results;
}

/** Applies to a loop that is entered once, since only then is its iteration count a constant. */
function shortenWhileLoop(instance: TaskInstance, loop: StatementOf<'while'>): Misreading[] {
  if (hasJump(loop.body, 'break') || listInputNames(instance.program).length > 0) {
    return [];
  }
  const results = listConditionResults(instance, loop);
  const iterationCount = results.indexOf(false);
  if (iterationCount < 1 || iterationCount !== results.length - 1) {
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
  return [{ program, explain: steps => explainWhileLoop(loop, steps) }];
}

export const loopMissingIteration: Misconception = {
  id: 'loop-missing-iteration',
  title: 'Loop stopped one step early',
  classSummary: 'stopped the loop one step early',
  listMisreadings: (instance, { statements }) =>
    statements
      .filter(isLoop)
      .flatMap(loop =>
        loop.kind === 'for' ? shortenForLoop(instance, loop) : shortenWhileLoop(instance, loop)
      ),
};
