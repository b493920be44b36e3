import type { Semantics } from '../evaluator/semantics';
import type { TaskInstance } from '../generator/taskInstance';
import type { Program, Statement } from '../program/tree';

/** Shown as "<answer> is what you get if <premise>. <correction>". Backticks mark code. */
export interface Explanation {
  /** The statement of the task's own program, not of the rewrite, that was misread. */
  statement: Statement;
  /** "the loop also runs for `i = 6`" */
  premise: string;
  /** "`range(2, 6)` stops before 6." */
  correction: string;
}

/** One way to apply a misconception to a task: a rewritten program, other semantics, or both. */
export interface Misreading {
  program?: Program;
  semantics?: Partial<Semantics>;
  /** Called only for a misreading that gives the learner's answer. Null withdraws it. */
  explain: () => Explanation | null;
}

export interface Misconception {
  /** Stored with answers, so a released ID never changes. */
  id: string;
  /** "Loop ran one step too far" */
  title: string;
  /** Follows "13 students": "ran the loop one step too far". */
  classSummary: string;
  /** Returns none where the misconception does not apply to the program or its language. */
  listMisreadings: (instance: TaskInstance) => Misreading[];
}
