import type { Expression, ExpressionOf, Program, Statement, TypeScope } from '../program/tree';
import type { TraceStepKind } from '../trace/trace';
import { EvaluationError } from './evaluationError';
import type { Semantics } from './semantics';
import type { ArrayValue, Value } from './values';

/** One activation of a function or of the main program. */
export interface Frame {
  caller: Frame | null;
  depth: number;
  scope: TypeScope;
  variables: Map<string, Value>;
  /** The value of each expression evaluated for the current step; null without an observer. */
  expressionValues: Map<Expression, Value> | null;
  /** The statement being executed; null before the first. */
  statement: Statement | null;
  returnValue: Value | null;
}

export interface Write {
  name: string;
  /** Set when one cell of an array was written. */
  cellIndex: number | null;
  previousValue: Value | null;
}

/** One executed statement, condition test or call. */
export interface Step {
  kind: TraceStepKind;
  statement: Statement;
  /** The value assigned or returned, the outcome of the condition, or the text printed. */
  result?: Value;
  write?: Write;
  call?: ExpressionOf<'call'>;
}

/** Called after each step. `machine` is live state, so an observer copies what it keeps. */
export type StepObserver = (step: Step, machine: Machine) => void;

/** Accumulated over all the runs that share the object. */
export interface RunStatistics {
  maxStepCount: number;
  /** The largest magnitude that was calculated or read from the input. */
  maxMagnitude: number;
  trueConditions: Set<Statement>;
  falseConditions: Set<Statement>;
}

export interface Machine {
  program: Program;
  semantics: Semantics;
  stepLimit: number;
  onStep: StepObserver | undefined;
  /** Runs a function's body. It is a field so that expressions need not import statements. */
  executeBlock: (block: Statement[], machine: Machine) => unknown;
  statistics: RunStatistics;
  unreadInput: number[];
  globals: Map<string, Value>;
  frame: Frame;
  stepCount: number;
  output: string;
}

export function createFrame(scope: TypeScope, caller: Frame | null, isObserved: boolean): Frame {
  return {
    caller,
    depth: caller === null ? 0 : caller.depth + 1,
    scope,
    variables: new Map(),
    expressionValues: isObserved ? new Map() : null,
    statement: null,
    returnValue: null,
  };
}

export function completeStep(step: Step, machine: Machine): void {
  machine.stepCount += 1;
  if (machine.stepCount > machine.stepLimit) {
    throw new EvaluationError(`the run exceeds the limit of ${machine.stepLimit} steps`);
  }
  machine.onStep?.(step, machine);
  machine.frame.expressionValues?.clear();
}

export function readVariable(name: string, machine: Machine): Value {
  const value = machine.frame.variables.get(name) ?? machine.globals.get(name);
  if (value === undefined) {
    throw new EvaluationError(`variable "${name}" is unset`);
  }
  return value;
}

export function readArray(name: string, machine: Machine): ArrayValue {
  const value = readVariable(name, machine);
  if (typeof value !== 'object') {
    throw new EvaluationError(`variable "${name}" is not an array`);
  }
  return value;
}

export function writeVariable(name: string, value: Value, { frame, globals }: Machine): Write {
  const isGlobal = frame.scope.globals.has(name) && !frame.scope.variables.has(name);
  const variables = isGlobal ? globals : frame.variables;
  const previousValue = variables.get(name) ?? null;
  variables.set(name, value);
  return { name, cellIndex: null, previousValue };
}
