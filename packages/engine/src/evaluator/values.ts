import type { Scalar, ValueType } from '../program/tree';
import { EvaluationError } from './evaluationError';
import type { Semantics } from './semantics';

/** An array or a matrix. `cells` is in row-major order; an unset cell is null. */
export interface ArrayValue {
  shape: number[];
  cells: (number | null)[];
}

export type Value = Scalar | ArrayValue;

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Splits row-major `cells` into rows of `columnCount`. */
export function splitRows<Cell>(cells: readonly Cell[], columnCount = cells.length): Cell[][] {
  const rows: Cell[][] = [];
  for (let start = 0; start < cells.length; start += columnCount) {
    rows.push(cells.slice(start, start + columnCount));
  }
  return rows;
}

/** Returns the index in `cells` of `name[indexes]`. */
export function getCellIndex(name: string, { shape }: ArrayValue, indexes: number[]): number {
  return indexes.reduce((cellIndex, index, dimension) => {
    const length = shape[dimension] ?? 0;
    if (!Number.isInteger(index) || index < 0 || index >= length) {
      throw new EvaluationError(
        `index ${index} is out of bounds for array "${name}" of length ${length}`
      );
    }
    return cellIndex * length + index;
  }, 0);
}

/** Returns `value` as the language prints it; an array as values with spaces, a row per line. */
export function formatValue(value: Value | null, type: ValueType, semantics: Semantics): string {
  if (value === null) {
    throw new EvaluationError('the answer includes an unset value');
  }
  switch (typeof value) {
    case 'number': {
      const rounded = roundToHundredths(value);
      return type === 'real' ? semantics.formatReal(rounded) : String(rounded);
    }
    case 'boolean':
      return semantics.formatBoolean(value);
    case 'string':
      return value;
    case 'object': {
      const cells = value.cells.map(cell => formatValue(cell, 'integer', semantics));
      return splitRows(cells, value.shape[1])
        .map(row => row.join(' '))
        .join('\n');
    }
  }
}
