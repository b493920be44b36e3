import type { Lang, TraceArray, TraceMatrix, TraceRun, TraceStep } from '@dry-run/engine';

export interface TraceColumn {
  title: string;
  isVariable: boolean;
  /** One per step; empty where the step changes nothing, as in an exam's trace table. */
  cells: string[];
}

/** Returns the cell write of the current step, such as `a[0][1] = 7`, or '' if there is none. */
function formatCellWrite(variable: TraceArray | TraceMatrix, lang: Lang): string {
  const rows = variable.kind === 'array' ? [variable.cells] : variable.rows;
  for (const [rowIndex, cells] of rows.entries()) {
    const cell = cells.find(({ isWritten }) => isWritten);
    if (cell !== undefined) {
      const index = cells.indexOf(cell);
      const indexes = variable.kind === 'array' ? [index] : [rowIndex, index];
      return lang === 'pas'
        ? `${variable.name}[${indexes.join(', ')}] := ${cell.value}`
        : `${variable.name}[${indexes.join('][')}] = ${cell.value}`;
    }
  }
  return '';
}

function listVariableColumns(steps: readonly TraceStep[], lang: Lang): TraceColumn[] {
  const cellsByName = new Map<string, string[]>();
  steps.forEach(({ variables }, stepIndex) => {
    for (const variable of variables.filter(({ isChanged }) => isChanged)) {
      const cells = cellsByName.get(variable.name) ?? steps.map(() => '');
      cells[stepIndex] =
        variable.kind === 'scalar' ? variable.value : formatCellWrite(variable, lang);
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
export function buildTraceColumns({ steps }: TraceRun, lang: Lang): TraceColumn[] {
  function createColumn(title: string, formatCell: (step: TraceStep) => string): TraceColumn {
    return { title, isVariable: false, cells: steps.map(formatCell) };
  }

  const columns = [
    createColumn('Line', step => String(step.lines.first)),
    createColumn('Call', formatActiveCall),
    ...listVariableColumns(steps, lang),
    createColumn('Test', step => String(step.isConditionTrue ?? '')),
    createColumn('Returns', step => step.callStack.at(-1)?.returnValue ?? ''),
    createColumn('Output', step => (step.kind === 'output' ? (step.result ?? '') : '')),
  ];
  return columns.filter(({ cells }) => cells.some(cell => cell !== ''));
}
