import type { TraceCell, TraceScalar, TraceVariable } from '@dry-run/engine';

function describeWrite({ value, previousValue }: TraceScalar | TraceCell): string {
  return previousValue === null ? `set to ${value}` : `changed from ${previousValue} to ${value}`;
}

function describeCells(cells: readonly TraceCell[]): string {
  const accesses = cells.flatMap((cell, index) => {
    if (cell.isWritten) {
      return `index ${index} ${describeWrite(cell)}`;
    }
    return cell.isRead ? `index ${index} read` : [];
  });
  return [cells.map(cell => cell.value).join(', '), ...accesses].join('; ');
}

/** Returns `variable`, and what the step did with it, as a screen reader says it. */
export function describeVariable(variable: TraceVariable): string {
  const { name } = variable;
  switch (variable.kind) {
    case 'scalar':
      return `${name} ${variable.isChanged ? describeWrite(variable) : `is ${variable.value}`}`;
    case 'array':
      return `Array ${name}: ${describeCells(variable.cells)}`;
    case 'matrix': {
      const rows = variable.rows.map((cells, index) => `Row ${index}: ${describeCells(cells)}`);
      return [`Matrix ${name}`, ...rows].join('. ');
    }
  }
}
