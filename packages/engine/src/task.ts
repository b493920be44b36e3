export const ALL_LANGUAGES = ['py', 'cpp', 'java', 'pas'] as const;
export type Lang = (typeof ALL_LANGUAGES)[number];

export const TOPIC_IDS = [
  'math',
  'variables',
  'conditions',
  'for-loop',
  'while-loop',
  'loops-with-conditions',
  'arrays-1d',
  'functions',
  'recursion',
  'arrays-2d',
] as const;
export type TopicId = (typeof TOPIC_IDS)[number];

export const DIFFICULTIES = [1, 2, 3] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];
export type DifficultyFilter = Difficulty | 'mixed';

export const QUESTION_KINDS = [
  'output',
  'final-value',
  'execution-count',
  'value-sequence',
  'matching-input-count',
  'smallest-input',
] as const;
export type QuestionKind = (typeof QUESTION_KINDS)[number];

export const RESULT_TYPES = ['integer', 'real', 'text'] as const;
export type ResultType = (typeof RESULT_TYPES)[number];

export type TaskParams = Record<string, number | number[]>;

export interface GeneratedTask {
  id: string;
  templateId: string;
  topic: TopicId;
  algorithm: string;
  difficulty: Difficulty;
  lang: Lang;
  seed: number;
  params: TaskParams;
  /** The listing that the learner reads. */
  code: string;
  /** The lines of `code` inside a complete program that compiles. */
  runnableSource: string;
  questionKind: QuestionKind;
  /** Self-contained plain text: the prompt, the answer format and any inputs. */
  question: string;
  resultType: ResultType;
  expected: string;
  /** Four options, present only in a multiple-choice task. */
  options?: string[];
}
