import type { Semantics } from '../evaluator/semantics';
import type { TaskInstance } from '../generator/taskInstance';
import type { Expression, Program, Statement } from '../program/tree';
import type { RecordedStep } from './recordSteps';

/** Shown as "<answer> is what you get if <premise>. <correction>". Backticks mark code. */
export interface Explanation {
  /** The statement of the task's own program, not of the rewrite, that was misread. */
  statement: Statement;
  /** Covers everything that the misreading changes: "the loop also runs for `i = 6`". */
  premise: string;
  /** "`range(2, 6)` stops before 6." */
  correction: string;
}

/** One way to apply a misconception to a task: a rewritten program, other semantics, or both. */
export interface Misreading {
  program?: Program;
  semantics?: Partial<Semantics>;
  /** Its answer is another spelling of an earlier misreading's, so it is never an option. */
  isTypedOnly?: true;
  /**
   * Called only for a misreading that gives the learner's answer, with the steps of the correct
   * run. Null withdraws the misreading.
   */
  explain: (steps: RecordedStep[]) => Explanation | null;
}

/** Every node of a task's program, listed once for all misconceptions. */
export interface ProgramNodes {
  statements: Statement[];
  expressions: Expression[];
}

export interface Misconception {
  /** Stored with answers, so a released ID never changes. */
  id: string;
  /** "Loop ran one step too far" */
  title: string;
  /** Follows "13 students": "ran the loop one step too far". */
  classSummary: string;
  /** Returns none where the misconception does not apply to the program or its language. */
  listMisreadings: (instance: TaskInstance, nodes: ProgramNodes) => Misreading[];
}
