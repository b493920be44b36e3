import { readArray, type Frame, type Machine, type Step, type Write } from '../evaluator/machine';
import { getCellIndex, splitRows, type ArrayValue, type Value } from '../evaluator/values';
import type { Syntax } from '../printers/syntax';
import { getVariableType } from '../program/valueTypes';
import { printValue } from './stepText';
import type { TraceCell, TraceVariable, TraceVariableBase } from './trace';

/** What one step did with one variable. */
interface Access {
  write: Write | null;
  readIndexes: number[];
}

function listReadIndexes(name: string, machine: Machine): number[] {
  const cellIndexes: number[] = [];
  const values = machine.frame.expressionValues;
  values?.forEach((_value, expression) => {
    if (expression.kind === 'element' && expression.name === name) {
      const indexes = expression.indexes.map(index => Number(values.get(index)));
      cellIndexes.push(getCellIndex(name, readArray(name, machine), indexes));
    }
  });
  return cellIndexes;
}

function printCellAssignment(
  name: string,
  { shape, cells }: ArrayValue,
  cellIndex: number,
  syntax: Syntax
): string {
  const [, columnCount] = shape;
  const indexes =
    columnCount === undefined
      ? [cellIndex]
      : [Math.floor(cellIndex / columnCount), cellIndex % columnCount];
  return `${name}[${indexes.join(syntax.indexSeparator)}] ${syntax.assignmentOperator} ${cells[cellIndex]}`;
}

function describeArray(
  variable: TraceVariableBase,
  array: ArrayValue,
  { write, readIndexes }: Access,
  syntax: Syntax
): TraceVariable {
  const replacedValue =
    typeof write?.previousValue === 'number' ? String(write.previousValue) : null;
  const cells = array.cells.map((cell, index): TraceCell => {
    const isWritten = index === write?.cellIndex;
    return {
      value: String(cell ?? 0),
      isRead: readIndexes.includes(index),
      isWritten,
      previousValue: isWritten ? replacedValue : null,
    };
  });
  const cellIndex = write?.cellIndex ?? null;
  const cellAssignment =
    cellIndex === null ? null : printCellAssignment(variable.name, array, cellIndex, syntax);
  return array.shape.length === 1
    ? { ...variable, kind: 'array', cells, cellAssignment }
    : { ...variable, kind: 'matrix', rows: splitRows(cells, array.shape[1]), cellAssignment };
}

/** Describes the variables after each step of one run, reusing those that a step did not touch. */
export class VariableSnapshots {
  private readonly syntax: Syntax;
  private readonly cache = new Map<string, { value: Value; variable: TraceVariable }>();
  private cachedFrame: Frame | null = null;

  constructor(syntax: Syntax) {
    this.syntax = syntax;
  }

  captureVariables({ kind, write }: Step, machine: Machine): TraceVariable[] {
    const { frame, globals } = machine;
    if (frame !== this.cachedFrame) {
      this.cache.clear();
      this.cachedFrame = frame;
    }
    // A cell write is visible under every name of its array.
    const writtenArray = write && write.cellIndex !== null ? readArray(write.name, machine) : null;
    const variables: TraceVariable[] = [];
    const captureVariable = (value: Value, name: string): void => {
      const ownWrite = write && (write.name === name || value === writtenArray) ? write : null;
      const readIndexes = typeof value === 'object' ? listReadIndexes(name, machine) : [];
      const variable = this.getSnapshot(name, value, { write: ownWrite, readIndexes }, machine);
      const isNewParameter =
        kind === 'call' && variable.kind === 'scalar' && frame.variables.has(name);
      variables.push(isNewParameter ? { ...variable, isChanged: true } : variable);
    };
    globals.forEach((value, name) => {
      if (!frame.scope.variables.has(name)) {
        captureVariable(value, name);
      }
    });
    frame.variables.forEach(captureVariable);
    return variables;
  }

  private getSnapshot(
    name: string,
    value: Value,
    access: Access,
    { frame }: Machine
  ): TraceVariable {
    const isAccessed = access.write !== null || access.readIndexes.length > 0;
    const cached = this.cache.get(name);
    if (!isAccessed && cached?.value === value) {
      return cached.variable;
    }
    const variable = this.describeVariable(name, value, frame, access);
    if (isAccessed) {
      this.cache.delete(name);
    } else {
      this.cache.set(name, { value, variable });
    }
    return variable;
  }

  private describeVariable(
    name: string,
    value: Value,
    frame: Frame,
    access: Access
  ): TraceVariable {
    const isLocal = frame.caller !== null && frame.variables.has(name);
    const functionName = isLocal ? frame.scope.functionName : null;
    const isChanged = access.write !== null;
    if (typeof value === 'object') {
      return describeArray({ name, functionName, isChanged }, value, access, this.syntax);
    }
    const type = getVariableType(name, frame.scope);
    const previousValue = access.write?.previousValue ?? null;
    return {
      kind: 'scalar',
      name,
      functionName,
      value: printValue(value, type, this.syntax),
      isChanged,
      previousValue: previousValue === null ? null : printValue(previousValue, type, this.syntax),
    };
  }
}
