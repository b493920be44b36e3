import type { Diagnosis, Trace, TraceStep } from '@dry-run/engine';

import { includesLine } from '../task/includesLine';

export interface TracePosition {
  runIndex: number;
  stepIndex: number;
}

function findPosition(trace: Trace, isMatch: (step: TraceStep) => boolean): TracePosition | null {
  for (const [runIndex, { steps }] of trace.runs.entries()) {
    const stepIndex = steps.findIndex(isMatch);
    if (stepIndex >= 0) {
      return { runIndex, stepIndex };
    }
  }
  return null;
}

function isStepQuoted({ expression, variables }: TraceStep, explanation: string): boolean {
  const assignments = variables.flatMap(variable =>
    variable.kind === 'scalar' && variable.isChanged ? `${variable.name} = ${variable.value}` : []
  );
  return [expression, ...assignments].some(code => explanation.includes(`\`${code}\``));
}

/**
 * Returns the execution of the misread line whose values `explanation` quotes, or else its first
 * execution. Returns null if no run reaches the line.
 */
export function findMisreadStep(
  trace: Trace,
  { line, explanation }: Diagnosis
): TracePosition | null {
  const isOnLine = (step: TraceStep): boolean => includesLine(step.lines, line);
  return (
    findPosition(trace, step => isOnLine(step) && isStepQuoted(step, explanation)) ??
    findPosition(trace, isOnLine)
  );
}
