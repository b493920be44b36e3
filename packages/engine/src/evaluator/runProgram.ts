import { MAIN_NAME, type Program } from '../program/tree';
import { getScope } from '../program/valueTypes';
import { executeBlock } from './executeBlock';
import { createFrame, type Machine, type RunStatistics, type StepObserver } from './machine';
import type { Semantics } from './semantics';
import type { Value } from './values';

export interface RunOptions {
  semantics: Semantics;
  stepLimit: number;
  input?: readonly number[];
  onStep?: StepObserver;
  statistics?: RunStatistics;
}

export interface RunResult {
  /** The printed text, without whitespace at the end of a line or of the text. */
  output: string;
  /** The final values of the main program's variables. */
  variables: ReadonlyMap<string, Value>;
  globals: ReadonlyMap<string, Value>;
}

export function createStatistics(): RunStatistics {
  return {
    maxStepCount: 0,
    maxMagnitude: 0,
    trueConditions: new Set(),
    falseConditions: new Set(),
  };
}

/** Runs `program` once. Throws an EvaluationError if the run has no single meaning. */
export function runProgram(program: Program, options: RunOptions): RunResult {
  const { semantics, stepLimit, input = [], onStep, statistics = createStatistics() } = options;
  const machine: Machine = {
    program,
    semantics,
    stepLimit,
    onStep,
    executeBlock,
    statistics,
    unreadInput: [...input],
    globals: new Map(),
    frame: createFrame(getScope(program, MAIN_NAME), null, onStep !== undefined),
    stepCount: 0,
    output: '',
  };
  executeBlock(program.globals, machine);
  executeBlock(program.main.body, machine);
  statistics.maxStepCount = Math.max(statistics.maxStepCount, machine.stepCount);
  return {
    output: machine.output.replace(/ +\n/g, '\n').trimEnd(),
    variables: machine.frame.variables,
    globals: machine.globals,
  };
}
