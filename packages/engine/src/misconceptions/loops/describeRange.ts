import type { Semantics } from '../../evaluator/semantics';
import { createInteger } from '../../program/expressions';
import type { StatementOf } from '../../program/tree';
import type { RecordedStep } from '../recordSteps';

/** Says why `loop` does or does not run for the counter value of `step`, one of its own steps. */
export function describeRange(
  loop: StatementOf<'for'>,
  step: RecordedStep,
  { assignsCounterPastBound }: Semantics
): string {
  const start = createInteger(Number(step.values.get(loop.start)));
  const bound = createInteger(Number(step.values.get(loop.bound)));
  const range = `\`${step.syntax.printLoopRange({ ...loop, start, bound }, step)}\``;
  const value = Number(step.result);
  const isInRange = step.kind === 'loop-next';
  // Where the counter passes the bound, the range is printed as a condition.
  if (assignsCounterPastBound) {
    return isInRange
      ? `${range} is still true for ${value}, so that step runs too.`
      : `${range} is false for ${value}, so that step does not run.`;
  }
  return isInRange ? `${range} includes ${value}.` : `${range} stops before ${value}.`;
}
