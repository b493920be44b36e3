import type { TraceRun, TraceStep } from '@dry-run/engine';

/** The length of each scalar's longest value by variable name, in order of first assignment. */
export type ScalarSlots = ReadonlyMap<string, number>;

/** Returns the name of the function that `step` runs in, or null in the main program. */
export function getFunctionName({ callStack }: TraceStep): string | null {
  return callStack.at(-1)?.functionName ?? null;
}

/** Collects the scalars of each function over `run`, so that their tiles never move or resize. */
export function collectScalarSlots(run: TraceRun): ReadonlyMap<string | null, ScalarSlots> {
  const slotsByFunction = new Map<string | null, Map<string, number>>();
  for (const step of run.steps) {
    const functionName = getFunctionName(step);
    const slots = slotsByFunction.get(functionName) ?? new Map<string, number>();
    slotsByFunction.set(functionName, slots);
    for (const variable of step.variables) {
      if (variable.kind === 'scalar' && variable.value.length > (slots.get(variable.name) ?? 0)) {
        slots.set(variable.name, variable.value.length);
      }
    }
  }
  return slotsByFunction;
}
