import type { Step } from '../evaluator/machine';
import { observeRun, type TaskInstance } from '../generator/taskInstance';
import type { Expression, Statement } from '../program/tree';
import { getStepContext, type StepContext } from '../trace/stepText';

/** A step that is also the context for `printExpression` and `printWithValues`. */
export type RecordedStep = Step & StepContext;

/** Returns the steps of the correct run for `input`. An explanation takes its values from them. */
export function recordSteps(instance: TaskInstance, input: number[]): RecordedStep[] {
  const { syntax } = instance.listing;
  const steps: RecordedStep[] = [];
  observeRun(instance, input, (step, machine) => {
    const { scope, values } = getStepContext(step, machine, syntax);
    steps.push({ ...step, syntax, scope, values: new Map(values) });
  });
  return steps;
}

/** Returns the steps of `statement`, without those of the calls that it makes. */
export function filterSteps(steps: RecordedStep[], statement: Statement): RecordedStep[] {
  return steps.filter(step => step.statement === statement && step.kind !== 'call');
}

/** Returns the first step in which one of `statements` returns a value, with its expression. */
export function findFirstReturn(
  steps: RecordedStep[],
  statements: Statement[]
): { step: RecordedStep; value: Expression } | null {
  const step = steps.find(
    ({ kind, statement }) => kind === 'return' && statements.includes(statement)
  );
  const value = step?.statement.kind === 'return' ? step.statement.value : null;
  return step && value ? { step, value } : null;
}
