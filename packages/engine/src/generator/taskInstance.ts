import type { RunStatistics, StepObserver } from '../evaluator/machine';
import { createStatistics, runProgram } from '../evaluator/runProgram';
import { SEMANTICS, type Semantics } from '../evaluator/semantics';
import type { Listing } from '../printers/listingWriter';
import { printProgram } from '../printers/printProgram';
import { createProgram } from '../program/createProgram';
import { lowerProgram } from '../program/lowerProgram';
import type { Program } from '../program/tree';
import { createSolver } from '../questions/createSolver';
import type { Question, QuestionSolver, Runner } from '../questions/question';
import type { Lang, TaskParams } from '../task';
import type { TemplateSource } from '../templates/taskTemplate';
import { getStepLimit } from './taskLimits';

/** A template with one set of parameters in one language, solved but not yet printed. */
export interface Draw {
  template: TemplateSource;
  params: TaskParams;
  lang: Lang;
  semantics: Semantics;
  /** The program as the template declares it. */
  sourceProgram: Program;
  /** The program that the listing shows and the evaluator runs. */
  program: Program;
  question: Question;
  solver: QuestionSolver;
  expected: string;
  statistics: RunStatistics;
}

export interface TaskInstance extends Draw {
  listing: Listing;
}

/** Throws an EvaluationError if `params` give no valid answer within the template's step limit. */
export function evaluateDraw(template: TemplateSource, params: TaskParams, lang: Lang): Draw {
  const sourceProgram = createProgram(template.buildProgram(params));
  const program = lowerProgram(sourceProgram, lang);
  const question = template.buildQuestion(params);
  const semantics = SEMANTICS[lang];
  const statistics = createStatistics();
  const stepLimit = getStepLimit(template);
  const run: Runner = options =>
    runProgram(program, { semantics, stepLimit, statistics, ...options });
  const solver = createSolver(question, { program: sourceProgram, semantics, run });
  const expected = solver.findAnswer(run);
  return {
    template,
    params,
    lang,
    semantics,
    sourceProgram,
    program,
    question,
    solver,
    expected,
    statistics,
  };
}

/** Prints `draw`; a rejected draw skips this work. */
export function createInstance(draw: Draw): TaskInstance {
  const listing = printProgram(draw.program, draw.lang, draw.statistics.maxMagnitude);
  // In V8, a new field after a spread gives each object its own hidden class, which slows reads.
  return { listing, ...draw };
}

/** Returns the input of each traced run; a program that reads nothing has one empty input. */
export function listTracedInputs({ solver, expected }: TaskInstance): number[][] {
  return solver.listTracedInputs?.(expected) ?? [[]];
}

export function observeRun(
  { program, semantics, template }: TaskInstance,
  input: number[],
  onStep: StepObserver
): void {
  runProgram(program, { semantics, stepLimit: getStepLimit(template), input, onStep });
}
