import type { TraceCell, TraceRun, TraceStep, TraceVariable } from '@dry-run/engine';

export interface TraceColumn {
  title: string;
  isVariable: boolean;
  /** One per step; empty where the step changes nothing, as in an exam's trace table. */
  cells: string[];
}

function formatWrittenCell(arrayName: string, cells: readonly TraceCell[]): string {
  const index = cells.findIndex(cell => cell.isWritten);
  return index < 0 ? '' : `${arrayName}[${index}] = ${cells[index]?.value}`;
}

function formatChange(variable: TraceVariable): string {
  switch (variable.kind) {
    case 'scalar':
      return variable.value;
    case 'array':
      return formatWrittenCell(variable.name, variable.cells);
    case 'matrix':
      return variable.rows
        .map((cells, rowIndex) => formatWrittenCell(`${variable.name}[${rowIndex}]`, cells))
        .join('');
  }
}

function listVariableColumns(steps: readonly TraceStep[]): TraceColumn[] {
  const cellsByName = new Map<string, string[]>();
  steps.forEach(({ variables }, stepIndex) => {
    for (const variable of variables.filter(({ isChanged }) => isChanged)) {
      const cells = cellsByName.get(variable.name) ?? steps.map(() => '');
      cells[stepIndex] = formatChange(variable);
      cellsByName.set(variable.name, cells);
    }
  });
  return [...cellsByName].map(([title, cells]) => ({ title, isVariable: true, cells }));
}

function formatActiveCall({ callStack }: TraceStep): string {
  const frame = callStack.at(-1);
  if (frame === undefined) {
    return '';
  }
  return `${frame.functionName}(${frame.arguments.map(({ value }) => value).join(', ')})`;
}

/** Returns the columns of the trace table of `run`, without those that stay empty. */
export function buildTraceColumns({ steps }: TraceRun): TraceColumn[] {
  function createColumn(title: string, formatCell: (step: TraceStep) => string): TraceColumn {
    return { title, isVariable: false, cells: steps.map(formatCell) };
  }

  const columns = [
    createColumn('Line', step => String(step.lines.first)),
    createColumn('Call', formatActiveCall),
    ...listVariableColumns(steps),
    createColumn('Test', step => String(step.isConditionTrue ?? '')),
    createColumn('Returns', step => step.callStack.at(-1)?.returnValue ?? ''),
    createColumn('Output', step => (step.kind === 'output' ? (step.result ?? '') : '')),
  ];
  return columns.filter(({ cells }) => cells.some(cell => cell !== ''));
}
