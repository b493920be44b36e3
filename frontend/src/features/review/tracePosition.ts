import type { Trace } from '@dry-run/engine';

import { includesLine } from '../task/includesLine';

export interface TracePosition {
  runIndex: number;
  stepIndex: number;
}

/** Returns the first step that executes `lineNumber`, or null if no run reaches it. */
export function findFirstExecution(trace: Trace, lineNumber: number): TracePosition | null {
  for (const [runIndex, { steps }] of trace.runs.entries()) {
    const stepIndex = steps.findIndex(step => includesLine(step.lines, lineNumber));
    if (stepIndex >= 0) {
      return { runIndex, stepIndex };
    }
  }
  return null;
}
