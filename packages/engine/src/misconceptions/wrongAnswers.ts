import { catchEvaluationError } from '../evaluator/evaluationError';
import { runProgram } from '../evaluator/runProgram';
import type { TaskInstance } from '../generator/taskInstance';
import { MAX_ANSWER_VALUE_COUNT, splitAnswer } from '../generator/taskLimits';
import { normalizeAnswer } from '../grading/answerMatching';
import { listExpressions, listStatements } from '../program/traversal';
import type { Runner } from '../questions/question';
import type { Misconception, Misreading } from './misconception';
import { MISCONCEPTIONS } from './registry';

const MIN_STEP_LIMIT = 300;
/** No learner types an answer longer than this. */
const MAX_MISREAD_VALUE_COUNT = 2 * MAX_ANSWER_VALUE_COUNT;

export interface WrongAnswer {
  misconception: Misconception;
  misreading: Misreading;
  /** The values on one line. */
  answer: string;
}

/** Returns a runner for `instance` with its program or semantics replaced by `overrides`. */
export function createRunner(
  instance: TaskInstance,
  overrides: Pick<Misreading, 'program' | 'semantics'> = {}
): Runner {
  const program = overrides.program ?? instance.program;
  const semantics = { ...instance.semantics, requiresExactReals: false, ...overrides.semantics };
  const stepLimit = Math.max(MIN_STEP_LIMIT, 2 * instance.statistics.maxStepCount);
  return options => runProgram(program, { semantics, stepLimit, ...options });
}

/** Returns null if `misreading` changes nothing, or if its run fails, as an endless loop does. */
function findMisreadAnswer(instance: TaskInstance, misreading: Misreading): string | null {
  const run = createRunner(instance, misreading);
  const answer = catchEvaluationError(() => instance.solver.findAnswer(run));
  const values =
    typeof answer === 'string' && answer !== instance.expected ? splitAnswer(answer) : [];
  return values.length > 0 && values.length <= MAX_MISREAD_VALUE_COUNT ? values.join(' ') : null;
}

/** Lazily yields, in order of priority, each misreading that gives an incorrect answer. */
export function* findWrongAnswers(
  instance: TaskInstance,
  misconceptions = MISCONCEPTIONS
): Generator<WrongAnswer> {
  const { program, expected, solver } = instance;
  const normalizedExpected = normalizeAnswer(expected, solver.resultType);
  const nodes = { statements: listStatements(program), expressions: listExpressions(program) };
  for (const misconception of misconceptions) {
    for (const misreading of misconception.listMisreadings(instance, nodes)) {
      const answer = findMisreadAnswer(instance, misreading);
      if (answer !== null && normalizeAnswer(answer, solver.resultType) !== normalizedExpected) {
        yield { misconception, misreading, answer };
      }
    }
  }
}
