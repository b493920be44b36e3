import { getAssignedExpression } from '../program/expressions';
import type { Expression, StatementOf } from '../program/tree';
import { getExpressionType } from '../program/valueTypes';
import { checkPrintedReal, checkRange } from './arithmetic';
import { evaluateCellIndex, evaluateExpression, evaluateNumber } from './evaluateExpression';
import { EvaluationError } from './evaluationError';
import { readArray, writeVariable, type Machine, type Step } from './machine';
import { formatValue } from './values';

function executeAssignment(statement: StatementOf<'assignment'>, machine: Machine): Step {
  const { target } = statement;
  if (target.kind === 'variable') {
    const result = evaluateExpression(getAssignedExpression(statement), machine);
    return {
      kind: 'assignment',
      statement,
      result,
      write: writeVariable(target.name, result, machine),
    };
  }
  const result = evaluateNumber(getAssignedExpression(statement), machine);
  const cellIndex = evaluateCellIndex(target, machine);
  const { cells } = readArray(target.name, machine);
  const write = { name: target.name, cellIndex, previousValue: cells[cellIndex] ?? null };
  cells[cellIndex] = result;
  return { kind: 'assignment', statement, result, write };
}

function executeArrayDeclaration(
  statement: StatementOf<'array-declaration'>,
  machine: Machine
): Step {
  const { name, shape, cells } = statement;
  const cellCount = shape.reduce((product, length) => product * length);
  const result = { shape, cells: cells ? [...cells] : new Array<null>(cellCount).fill(null) };
  return { kind: 'assignment', statement, result, write: writeVariable(name, result, machine) };
}

function executeInput(statement: StatementOf<'input'>, machine: Machine): Step {
  const result = machine.unreadInput.shift();
  if (result === undefined) {
    throw new EvaluationError(`the question supplies no input for "${statement.name}"`);
  }
  const write = writeVariable(statement.name, checkRange(result, machine), machine);
  return { kind: 'input', statement, result, write };
}

function evaluatePrintedText(expression: Expression, machine: Machine): string {
  const value = evaluateExpression(expression, machine);
  const type = getExpressionType(expression, machine.frame.scope);
  if (type === 'real') {
    checkPrintedReal(Number(value));
  }
  return formatValue(value, type, machine.semantics);
}

/** Executes a statement that does not transfer control, and returns its step. */
export function executeSimpleStatement(
  statement: StatementOf<'assignment' | 'declaration' | 'array-declaration' | 'input' | 'output'>,
  machine: Machine
): Step {
  switch (statement.kind) {
    case 'assignment':
      return executeAssignment(statement, machine);
    case 'declaration': {
      const result = evaluateExpression(statement.value, machine);
      const write = writeVariable(statement.name, result, machine);
      return { kind: 'assignment', statement, result, write };
    }
    case 'array-declaration':
      return executeArrayDeclaration(statement, machine);
    case 'input':
      return executeInput(statement, machine);
    case 'output': {
      const result = statement.values.map(value => evaluatePrintedText(value, machine)).join(' ');
      machine.output += result + statement.terminator;
      return { kind: 'output', statement, result };
    }
  }
}
