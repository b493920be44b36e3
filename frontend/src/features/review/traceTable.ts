import type { TraceRun, TraceStep, TraceVariable } from '@dry-run/engine';

export interface TraceColumn {
  title: string;
  /** What `getVariableKey` gives for the column's variable; null for the other columns. */
  variableKey: string | null;
  /** One per step; empty where the step changes nothing, as in an exam's trace table. */
  cells: string[];
}

/** Tells a function's variable from others with its name: "x in f" against "x". */
export function getVariableKey({ name, functionName }: TraceVariable): string {
  return functionName === null ? name : `${name} in ${functionName}`;
}

function formatChange(variable: TraceVariable): string | null {
  if (!variable.isChanged) {
    return null;
  }
  return variable.kind === 'scalar' ? variable.value : variable.cellAssignment;
}

function listVariableColumns(steps: readonly TraceStep[]): TraceColumn[] {
  const columnsByKey = new Map<string, { name: string; cells: string[] }>();
  steps.forEach(({ variables }, stepIndex) => {
    for (const variable of variables) {
      const change = formatChange(variable);
      if (change !== null) {
        const key = getVariableKey(variable);
        const column = columnsByKey.get(key) ?? { name: variable.name, cells: steps.map(() => '') };
        column.cells[stepIndex] = change;
        columnsByKey.set(key, column);
      }
    }
  });
  const names = [...columnsByKey.values()].map(({ name }) => name);
  return [...columnsByKey].map(([variableKey, { name, cells }]) => {
    const isNameUnique = names.indexOf(name) === names.lastIndexOf(name);
    return { title: isNameUnique ? name : variableKey, variableKey, cells };
  });
}

/** Returns the running call, such as `f(…, 3)`, with an ellipsis for each array argument. */
function formatActiveCall({ callStack, variables }: TraceStep): string {
  const frame = callStack.at(-1);
  if (frame === undefined) {
    return '';
  }
  const arrayNames = variables.filter(({ kind }) => kind !== 'scalar').map(({ name }) => name);
  const values = frame.arguments.map(({ name, value }) =>
    arrayNames.includes(name) ? '…' : value
  );
  return `${frame.functionName}(${values.join(', ')})`;
}

function formatTestOutcome({ kind, isConditionTrue }: TraceStep): string {
  return kind === 'loop-end' ? 'done' : String(isConditionTrue ?? '');
}

/** Returns the columns of the trace table of `run`, without those that stay empty. */
export function buildTraceColumns({ steps }: TraceRun): TraceColumn[] {
  function createColumn(title: string, formatCell: (step: TraceStep) => string): TraceColumn {
    return { title, variableKey: null, cells: steps.map(formatCell) };
  }

  const columns = [
    createColumn('Line', step => String(step.lines.first)),
    createColumn('Call', formatActiveCall),
    ...listVariableColumns(steps),
    createColumn('Test', formatTestOutcome),
    createColumn('Returns', step => step.callStack.at(-1)?.returnValue ?? ''),
    createColumn('Output', step => (step.kind === 'output' ? (step.result ?? '') : '')),
  ];
  return columns.filter(({ cells }) => cells.some(cell => cell !== ''));
}
