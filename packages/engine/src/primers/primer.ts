import type { ProgramItem } from '../program/tree';
import type { GeneratedTask, Lang } from '../task';
import type { Trace } from '../trace/trace';

/**
 * Text for the learner: one for every language, or one per language. Backticks mark code, and a
 * placeholder such as `{div}` stands for the language's spelling; `getSpellings` lists them.
 */
export type PrimerText = string | Record<Lang, string>;

export interface PrimerDefinition {
  points: { title: string; text: PrimerText }[];
  exampleProgram: ProgramItem[];
  /** How to work out what `exampleProgram` prints. */
  solution: string;
}

/** A topic's primer in one language. */
export interface Primer {
  points: { title: string; text: string }[];
  /** Not a task of the catalogue, so `traceTask` gives null for it; use `trace`. */
  example: GeneratedTask;
  trace: Trace;
  solution: string;
}
