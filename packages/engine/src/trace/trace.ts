/** Display data for the trace player. Every value is already formatted in the task's language. */
export interface Trace {
  /** One run, or one per input of a question that has inputs. */
  runs: TraceRun[];
}

export interface TraceRun {
  /** The run's input, such as "s = 3, t = 7"; null for a program that reads none. */
  label: string | null;
  steps: TraceStep[];
  /**
   * The main program's final state, as a `call-end` step, when the last of `steps` runs inside a
   * procedure. It executes nothing, so it does not count among `steps`.
   */
  exitStep: TraceStep | null;
}

/** 1-based, inclusive line numbers of the listing. */
export interface LineRange {
  first: number;
  last: number;
}

/**
 * | kind         | expression       | result  |
 * | ------------ | ---------------- | ------- |
 * | `assignment` | `s = 10 + 4 * 2` | `18`    |
 * | `input`      | `x = 7`          | null    |
 * | `condition`  | `7 > 9`          | `False` |
 * | `loop-next`  | `i = 4`          | null    |
 * | `loop-end`   | `range(2, 6)`    | null    |
 * | `call`       | `f(3, 4)`        | null    |
 * | `call-end`   | `f(3, 4)`        | null    |
 * | `return`     | `return 3 * 2`   | `6`     |
 * | `output`     | `print(18 + 1)`  | `19`    |
 * | `jump`       | `break`          | null    |
 *
 * A `call` step is on the caller's line, and already has the new frame and its variables.
 * In C++ and Java, each test of a `for` header is a `condition` step that also sets the counter.
 */
export type TraceStepKind =
  | 'assignment'
  | 'input'
  | 'condition'
  | 'loop-next'
  | 'loop-end'
  | 'call'
  | 'call-end'
  | 'return'
  | 'output'
  | 'jump';

/** The state after one step. Consecutive steps share the objects that did not change. */
export interface TraceStep {
  kind: TraceStepKind;
  lines: LineRange;
  /** The statement or condition with its values filled in. */
  expression: string;
  /** What `expression` evaluates to or prints; null when `expression` already shows it. */
  result: string | null;
  /** The outcome of a `condition` step; null for the other kinds. */
  isConditionTrue: boolean | null;
  /** The variables of the running function or the main program, in order of first assignment. */
  variables: TraceVariable[];
  /** The active calls, outermost first; empty in the main program. */
  callStack: TraceFrame[];
  /** Everything printed so far. */
  output: string;
}

export type TraceVariable = TraceScalar | TraceArray | TraceMatrix;

export interface TraceVariableBase {
  name: string;
  /** The function that the variable belongs to; null for a global and in the main program. */
  functionName: string | null;
  /** Whether this step assigned the variable or one of its cells. */
  isChanged: boolean;
}

export interface TraceScalar extends TraceVariableBase {
  kind: 'scalar';
  value: string;
  /** The value that this step replaced; null if it replaced none. */
  previousValue: string | null;
}

interface IndexedVariable extends TraceVariableBase {
  /** The cell that this step wrote, such as `a[2][0] = 4`; null if it wrote none. */
  cellAssignment: string | null;
}

export interface TraceArray extends IndexedVariable {
  kind: 'array';
  cells: TraceCell[];
}

export interface TraceMatrix extends IndexedVariable {
  kind: 'matrix';
  rows: TraceCell[][];
}

export interface TraceCell {
  value: string;
  isRead: boolean;
  isWritten: boolean;
  /** The value that this step replaced; null if it replaced none. */
  previousValue: string | null;
}

export interface TraceFrame {
  functionName: string;
  /** The values at the moment of the call. */
  arguments: { name: string; value: string }[];
  /** Set in the step that returns a value from this frame. */
  returnValue: string | null;
}
