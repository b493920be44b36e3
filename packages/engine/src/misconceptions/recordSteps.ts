import type { Step } from '../evaluator/machine';
import { listTracedInputs, observeRun, type TaskInstance } from '../generator/taskInstance';
import type { Statement } from '../program/tree';
import { getStepContext, type StepContext } from '../trace/stepText';

/** A step that is also the context for `printExpression` and `printWithValues`. */
export type RecordedStep = Step & StepContext;

/**
 * Returns the steps of the correct runs, or only those of `statement`. An explanation takes the
 * task's own values from them.
 */
export function recordSteps(instance: TaskInstance, statement?: Statement): RecordedStep[] {
  const { syntax } = instance.listing;
  const steps: RecordedStep[] = [];
  for (const input of listTracedInputs(instance)) {
    observeRun(instance, input, (step, machine) => {
      if (statement !== undefined && step.statement !== statement) {
        return;
      }
      const { scope, values } = getStepContext(step, machine, syntax);
      steps.push({ ...step, syntax, scope, values: new Map(values) });
    });
  }
  return steps;
}
