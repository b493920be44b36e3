import type { Machine, Step } from '../evaluator/machine';
import { splitRows, type Value } from '../evaluator/values';
import { printExpression, printLiteral } from '../printers/printExpression';
import { printReturn, type PrintContext, type Syntax } from '../printers/syntax';
import { getAssignedExpression } from '../program/expressions';
import { mapOperands } from '../program/mapProgram';
import type { Expression, StatementOf, ValueType } from '../program/tree';
import { getExpressionType } from '../program/valueTypes';
import type { TraceStep } from './trace';

const MAX_QUOTED_CELL_COUNT = 6;

/** A print context with the values that the step's expressions had. */
export interface StepContext extends PrintContext {
  values: ReadonlyMap<Expression, Value>;
}

export type StepText = Pick<TraceStep, 'expression' | 'result'>;

/** A `call` step belongs to the caller's statement, although the callee's frame is already active. */
export function getStepContext({ kind }: Step, { frame }: Machine, syntax: Syntax): StepContext {
  const { scope, expressionValues } =
    kind === 'call' && frame.caller !== null ? frame.caller : frame;
  return { syntax, scope, values: expressionValues ?? new Map<Expression, Value>() };
}

/** Returns `value` as source code spells it. An unset cell holds 0 in all four languages. */
export function printValue(value: Value, type: ValueType, syntax: Syntax): string {
  if (typeof value !== 'object') {
    return printLiteral(value, type, syntax);
  }
  const [open, close] = syntax.arrayBrackets;
  const cells = value.cells.map(cell => cell ?? 0);
  const rows = splitRows(cells, value.shape[1])
    .map(row => `${open}${row.join(', ')}${close}`)
    .join(', ');
  return value.shape.length > 1 ? `${open}${rows}${close}` : rows;
}

/** Replaces the evaluated variables, elements, lengths and calls with their scalar values. */
function substituteValues(expression: Expression, context: StepContext): Expression {
  const { kind } = expression;
  const keepsForm =
    kind === 'binary' || kind === 'literal' || kind === 'unary' || kind === 'builtin';
  const value = keepsForm ? undefined : context.values.get(expression);
  if (value === undefined || typeof value === 'object') {
    return substituteOperands(expression, context);
  }
  const type = getExpressionType(expression, context.scope);
  return typeof type === 'string' ? { kind: 'literal', type, value } : expression;
}

function substituteOperands(expression: Expression, context: StepContext): Expression {
  return mapOperands(expression, operand => substituteValues(operand, context));
}

/** Prints `expression` with its values filled in: `10 + 4 * 2`. */
export function printWithValues(expression: Expression, context: StepContext): string {
  return printExpression(substituteValues(expression, context), context);
}

/** Prints the range of `loop` with its values filled in: `range(2, 6)`, `i < 6` or `2 to 5`. */
function printRangeWithValues(loop: StatementOf<'for'>, context: StepContext): string {
  const start = substituteValues(loop.start, context);
  const bound = substituteValues(loop.bound, context);
  return context.syntax.printLoopRange({ ...loop, start, bound }, context);
}

function describeValue(value: Expression, { result = '' }: Step, context: StepContext): StepText {
  const expression = printWithValues(value, context);
  const resultText = printValue(result, getExpressionType(value, context.scope), context.syntax);
  return { expression, result: resultText === expression ? null : resultText };
}

function describeAssignment(
  target: string,
  { expression, result }: StepText,
  { syntax }: StepContext
): StepText {
  return { expression: `${target} ${syntax.assignmentOperator} ${expression}`, result };
}

function describeStoredResult(name: string, { result = '' }: Step, context: StepContext): StepText {
  const expression = printValue(result, 'integer', context.syntax);
  return describeAssignment(name, { expression, result: null }, context);
}

/** Cuts a long initialiser after its second value, since the step's variables show every cell. */
function describeArrayDeclaration(name: string, step: Step, context: StepContext): StepText {
  const { result } = step;
  if (typeof result !== 'object' || result.cells.length <= MAX_QUOTED_CELL_COUNT) {
    return describeStoredResult(name, step, context);
  }
  const [open, close] = context.syntax.arrayBrackets;
  const firstRow = `${open}${result.cells[0] ?? 0}, ${result.cells[1] ?? 0}, …${close}`;
  const expression = result.shape.length > 1 ? `${open}${firstRow}, …${close}` : firstRow;
  return describeAssignment(name, { expression, result: null }, context);
}

export function describeStep(step: Step, context: StepContext): StepText {
  const statement = step.call
    ? ({ kind: 'procedure-call', call: step.call } as const)
    : step.statement;
  switch (statement.kind) {
    case 'assignment': {
      const target = printExpression(substituteOperands(statement.target, context), context);
      return describeAssignment(
        target,
        describeValue(getAssignedExpression(statement), step, context),
        context
      );
    }
    case 'declaration':
      return describeAssignment(
        statement.name,
        describeValue(statement.value, step, context),
        context
      );
    case 'array-declaration':
      return describeArrayDeclaration(statement.name, step, context);
    case 'input':
      return describeStoredResult(statement.name, step, context);
    case 'branch':
    case 'while':
      return describeValue(statement.condition, step, context);
    case 'for':
      return step.kind === 'loop-next'
        ? describeStoredResult(statement.counter, step, context)
        : { expression: printRangeWithValues(statement, context), result: null };
    case 'output': {
      const values = statement.values.map(value => substituteValues(value, context));
      const expression = context.syntax.printOutput({ ...statement, values }, context);
      return {
        expression,
        result: typeof step.result === 'string' && step.result !== '' ? step.result : null,
      };
    }
    case 'return': {
      const text = statement.value && describeValue(statement.value, step, context);
      return {
        expression: printReturn(statement, text?.expression ?? '', context),
        result: text?.result ?? null,
      };
    }
    case 'procedure-call':
      return {
        expression: printExpression(substituteOperands(statement.call, context), context),
        result: null,
      };
    case 'break':
    case 'continue':
      return { expression: statement.kind, result: null };
  }
}
