import { getFunction } from '../program/traversal';
import type { Expression, ExpressionOf } from '../program/tree';
import { getLength, getScope } from '../program/valueTypes';
import { applyOperator, checkResult } from './arithmetic';
import { EvaluationError } from './evaluationError';
import {
  completeStep,
  createFrame,
  readArray,
  readVariable,
  writeVariable,
  type Frame,
  type Machine,
} from './machine';
import { getCellIndex, type Value } from './values';

/** Keeps unbounded recursion far below the stack limit of the JavaScript engine. */
const MAX_CALL_DEPTH = 50;

export function evaluateNumber(expression: Expression, machine: Machine): number {
  const value = evaluateExpression(expression, machine);
  if (typeof value === 'number') {
    return value;
  }
  if (typeof value === 'boolean') {
    return Number(value);
  }
  throw new EvaluationError(`expected a number, received ${typeof value}`);
}

export function evaluateCellIndex(
  { name, indexes }: ExpressionOf<'element'>,
  machine: Machine
): number {
  const indexValues = indexes.map(index => evaluateNumber(index, machine));
  return getCellIndex(name, readArray(name, machine), indexValues);
}

/** Runs in the caller's frame, after `callee` has returned. */
function copyScalarsBack(call: ExpressionOf<'call'>, callee: Frame, machine: Machine): void {
  getFunction(machine.program, call.name).parameters.forEach((parameter, index) => {
    const argument = call.args[index];
    const value = callee.variables.get(parameter.name);
    if (value === undefined || typeof value === 'object') {
      return;
    }
    if (argument?.kind === 'variable') {
      writeVariable(argument.name, value, machine);
    } else if (argument?.kind === 'element') {
      readArray(argument.name, machine).cells[evaluateCellIndex(argument, machine)] = Number(value);
    }
  });
}

/** Returns the callee's result, or null for a procedure. */
export function callFunction(call: ExpressionOf<'call'>, machine: Machine): Value | null {
  const { program, semantics, frame: caller } = machine;
  const { parameters, body } = getFunction(program, call.name);
  const frame = createFrame(getScope(program, call.name), caller, machine.onStep !== undefined);
  if (frame.depth > MAX_CALL_DEPTH) {
    throw new EvaluationError(
      `call of "${call.name}" exceeds the depth limit of ${MAX_CALL_DEPTH}`
    );
  }
  parameters.forEach((parameter, index) => {
    const argument = call.args[index];
    if (argument !== undefined) {
      const value = evaluateExpression(argument, machine);
      const isCopied = typeof value === 'object' && semantics.isArrayCopied(parameter);
      frame.variables.set(parameter.name, isCopied ? { ...value, cells: [...value.cells] } : value);
    }
  });
  machine.frame = frame;
  if (caller.statement !== null) {
    completeStep({ kind: 'call', statement: caller.statement, call }, machine);
  }
  machine.executeBlock(body, machine);
  machine.frame = caller;
  if (semantics.copiesScalarsBack) {
    copyScalarsBack(call, frame, machine);
  }
  return frame.returnValue;
}

function evaluateBinary(expression: ExpressionOf<'binary'>, machine: Machine): Value {
  const { operator, left, right } = expression;
  if (operator === '&&') {
    return evaluateExpression(left, machine) && evaluateExpression(right, machine);
  }
  if (operator === '||') {
    return evaluateExpression(left, machine) || evaluateExpression(right, machine);
  }
  const leftValue = evaluateNumber(left, machine);
  const rightValue = evaluateNumber(right, machine);
  const result = applyOperator(operator, leftValue, rightValue, machine.semantics);
  return typeof result === 'number' ? checkResult(result, expression, machine) : result;
}

function calculateValue(expression: Expression, machine: Machine): Value {
  switch (expression.kind) {
    case 'variable':
      return readVariable(expression.name, machine);
    case 'literal':
      return expression.value;
    case 'binary':
      return evaluateBinary(expression, machine);
    case 'element': {
      const cell = readArray(expression.name, machine).cells[
        evaluateCellIndex(expression, machine)
      ];
      if (typeof cell !== 'number') {
        throw new EvaluationError(`a cell of "${expression.name}" is read while unset`);
      }
      return cell;
    }
    case 'length':
      return getLength(expression, machine.frame.scope);
    case 'unary':
      return expression.operator === '!'
        ? !evaluateExpression(expression.operand, machine)
        : checkResult(-evaluateNumber(expression.operand, machine), expression, machine);
    case 'builtin': {
      const [first = 0, second = 0] = expression.args.map(argument =>
        evaluateNumber(argument, machine)
      );
      return expression.name === 'abs' ? Math.abs(first) : Math[expression.name](first, second);
    }
    case 'call': {
      const result = callFunction(expression, machine);
      if (result === null) {
        throw new EvaluationError(`function "${expression.name}" returned no value`);
      }
      return result;
    }
  }
}

export function evaluateExpression(expression: Expression, machine: Machine): Value {
  const value = calculateValue(expression, machine);
  machine.frame.expressionValues?.set(expression, value);
  return value;
}
