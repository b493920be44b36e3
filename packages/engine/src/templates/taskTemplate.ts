import type { ProgramItem } from '../program/tree';
import type { Question } from '../questions/question';
import type { Difficulty, Lang, TaskParams, TopicId } from '../task';
import type { Trace } from '../trace/trace';
import type { ParamSchema } from './params';

export interface TemplateMetadata {
  /** `<topic>/<name>`. Stored tasks refer to it, so a released ID is never changed or removed. */
  id: string;
  topic: TopicId;
  algorithm: string;
  difficulty: Difficulty;
  languages: readonly Lang[];
  answerKind: 'text' | 'choice';
}

/** What `acceptDraw` knows about one draw in one language. */
export interface DrawResult {
  answer: string;
  /** The values of `answer` as numbers; a word is NaN. */
  values: number[];
  /** The steps of the longest run. */
  stepCount: number;
  /** Whether the condition of every `if` was true at least once and false at least once. */
  hasFullBranchCoverage: boolean;
}

/** What the generator needs of a template. */
export interface TemplateSource extends TemplateMetadata {
  params: ParamSchema[];
  buildProgram: (params: TaskParams) => ProgramItem[];
  buildQuestion: (params: TaskParams) => Question;
  acceptDraw: (params: TaskParams, result: DrawResult) => boolean;
}

export interface TaskTemplate extends TemplateSource {
  /** Returns the listing; has an entry for each of `languages`. */
  render: Partial<Record<Lang, (params: TaskParams) => string>>;
  /** Returns the answer to the template's question. */
  evaluate: (
    params: TaskParams,
    lang: Lang,
    options?: { includeTrace: boolean }
  ) => { output: string; trace?: Trace };
}
