import { parseExpression } from './parseExpression';
import { ProgramError } from './programError';
import {
  ARITHMETIC_OPERATORS,
  type ArithmeticOperator,
  type Expression,
  type ProgramItem,
  type Statement,
  type StatementOf,
} from './tree';

/** A number, or an expression such as `a[i] % 2 == 0`. A whole real is a string: `'2.0'`. */
export type Source = string | number;

/** `end` is exclusive and `last` is inclusive. `step` defaults to 1. */
type LoopRange = { counter: string; start: Source; step?: number } & (
  { end: Source } | { last: Source }
);

function parseSource(source: Source): Expression {
  return parseExpression(String(source));
}

export function declareVariable(name: string, value: Source): StatementOf<'declaration'> {
  return { kind: 'declaration', name, value: parseSource(value) };
}

/** Declares a variable that functions can read, assign and hide. `value` is a literal. */
export function declareGlobal(name: string, value: Source): ProgramItem {
  return { kind: 'global', declaration: declareVariable(name, value) };
}

export function declareArray(name: string, values: readonly number[]): Statement {
  return { kind: 'array-declaration', name, shape: [values.length], cells: [...values] };
}

export function declareMatrix(name: string, rows: readonly (readonly number[])[]): Statement {
  const columnCount = rows[0]?.length ?? 0;
  if (rows.some(row => row.length !== columnCount)) {
    throw new ProgramError(`every row of matrix "${name}" must have length ${columnCount}`);
  }
  return { kind: 'array-declaration', name, shape: [rows.length, columnCount], cells: rows.flat() };
}

/** Declares an array whose cells the program assigns before it reads them. */
export function allocateArray(name: string, length: number): Statement {
  return { kind: 'array-declaration', name, shape: [length], cells: null };
}

/** Declares a matrix whose cells the program assigns before it reads them. */
export function allocateMatrix(name: string, rowCount: number, columnCount: number): Statement {
  return { kind: 'array-declaration', name, shape: [rowCount, columnCount], cells: null };
}

export function assignValue(
  targetSource: string,
  assignmentOperator: '=' | `${ArithmeticOperator}=`,
  value: Source
): Statement {
  const target = parseExpression(targetSource);
  if (target.kind !== 'variable' && target.kind !== 'element') {
    throw new ProgramError(`assignment target "${targetSource}" must be a variable or an element`);
  }
  const prefix = assignmentOperator.slice(0, -1);
  const operator = ARITHMETIC_OPERATORS.find(candidate => candidate === prefix) ?? null;
  return { kind: 'assignment', target, operator, value: parseSource(value) };
}

/** Declares the integer `name` and reads it from its own line of standard input. */
export function readInput(name: string): Statement {
  return { kind: 'input', name };
}

/** Prints `values` separated by spaces, and ends the line. A string keeps its quotes: `'"YES"'`. */
export function printValues(...values: Source[]): Statement {
  return { kind: 'output', values: values.map(parseSource), terminator: '\n' };
}

/** Prints `value` and `terminator` without ending the line. */
export function printInline(value: Source, terminator: ' ' | '' = ' '): Statement {
  return { kind: 'output', values: [parseSource(value)], terminator };
}

export function createBranch(
  condition: string,
  thenBody: Statement[],
  elseBody: Statement[] = []
): Statement {
  return { kind: 'branch', condition: parseExpression(condition), thenBody, elseBody };
}

type LadderArm = [condition: string, body: Statement[]];

/** Creates an if, else-if, else ladder. */
export function createLadder(
  [[condition, body], nextArm, ...laterArms]: [LadderArm, ...LadderArm[]],
  elseBody: Statement[] = []
): Statement {
  const otherArms = nextArm ? [createLadder([nextArm, ...laterArms], elseBody)] : elseBody;
  return createBranch(condition, body, otherArms);
}

export function createForLoop(range: LoopRange, body: Statement[]): Statement {
  const { counter, start, step = 1 } = range;
  if (step === 0 || !Number.isInteger(step)) {
    throw new ProgramError(
      `step of loop "${counter}" must be a non-zero integer, received ${step}`
    );
  }
  const isInclusive = 'last' in range;
  const bound = parseSource(isInclusive ? range.last : range.end);
  return { kind: 'for', counter, start: parseSource(start), bound, isInclusive, step, body };
}

export function createWhileLoop(condition: string, body: Statement[]): Statement {
  return { kind: 'while', condition: parseExpression(condition), body };
}

export function breakLoop(): Statement {
  return { kind: 'break' };
}

export function continueLoop(): Statement {
  return { kind: 'continue' };
}

/** Pascal copies an array argument unless its parameter is written as `'var a'`. */
export function defineFunction(
  name: string,
  parameterSources: string[],
  body: Statement[]
): ProgramItem {
  const parameters = parameterSources.map(source => ({
    name: source.replace('var ', ''),
    isVar: source.startsWith('var '),
  }));
  return { kind: 'function', name, parameters, body };
}

export function returnValue(value: Source): Statement {
  return { kind: 'return', value: parseSource(value) };
}

export function exitProcedure(): Statement {
  return { kind: 'return', value: null };
}

/** Calls a function that returns no value: `callProcedure('f(n - 1)')`. */
export function callProcedure(source: string): Statement {
  const call = parseExpression(source);
  if (call.kind !== 'call') {
    throw new ProgramError(`"${source}" must be a call of a defined function`);
  }
  return { kind: 'procedure-call', call };
}

/** Marks the simple statement whose line an `execution-count` question asks about. */
export function markCounted(statement: Statement): Statement {
  return { ...statement, isCounted: true };
}
