import type { RunOptions, RunResult } from '../evaluator/runProgram';
import type { Listing } from '../printers/listingWriter';
import type { ResultType } from '../task';
import type { QuestionText } from './questionText';

/** What a template asks about its program. */
export type Question =
  | { kind: 'output' }
  /** `variables` are numbers of the main program, or one array or matrix. */
  | { kind: 'final-value'; variables: string[] }
  /** Counts the calls of `functionName`, or else the runs of the `markCounted` statement. */
  | { kind: 'execution-count'; functionName?: string }
  /** `variable` is a number of the main program or a global, and not a `for` counter. */
  | { kind: 'value-sequence'; variable: string }
  /** Each row of `inputs` is one run, with a value for each `readInput`. */
  | { kind: 'matching-input-count'; inputs: number[][]; output: string }
  /** The target is `output`, or whatever the program prints for `sampleInput`. */
  | ({ kind: 'smallest-input'; min: number; max: number } & (
      { output: string } | { sampleInput: number }
    ));

export type QuestionOf<Kind extends Question['kind']> = Extract<Question, { kind: Kind }>;

/** Runs the task's program, or a misreading of it. */
export type Runner = (options?: Pick<RunOptions, 'input' | 'onStep'>) => RunResult;

/** One question, bound to one program. */
export interface QuestionSolver {
  resultType: ResultType;
  /** Throws an EvaluationError if the runs give no single answer. */
  findAnswer: (run: Runner) => string;
  describeQuestion: (listing: Listing) => Pick<QuestionText, 'prompt'> & Partial<QuestionText>;
  /** Returns the input of each run that a trace shows. Absent if the program reads none. */
  listTracedInputs?: (expected: string) => number[][];
}

export const SEPARATOR_HINT = 'Separate values with spaces.';

/** Returns the output for `input` on one line, as a prompt quotes it. */
export function readOutputLine(run: Runner, input: number[]): string {
  return run({ input }).output.replace(/\n/g, ' ');
}

/** Quotes an output of several values, which would otherwise run into the prompt around it. */
export function formatTargetOutput(output: string): string {
  return output.includes(' ') ? `“${output}”` : output;
}
