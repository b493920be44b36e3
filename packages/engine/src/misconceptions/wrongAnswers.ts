import { catchEvaluationError } from '../evaluator/evaluationError';
import { runProgram } from '../evaluator/runProgram';
import type { TaskInstance } from '../generator/taskInstance';
import { splitAnswer } from '../generator/taskLimits';
import { isAnswerCorrect } from '../grading/answerMatching';
import type { Misconception, Misreading } from './misconception';
import { MISCONCEPTIONS } from './registry';

const MIN_STEP_LIMIT = 300;

export interface WrongAnswer {
  misconception: Misconception;
  misreading: Misreading;
  /** The values on one line. */
  answer: string;
}

/** Returns an empty answer if the run fails, as with an endless loop or an index out of bounds. */
function findMisreadAnswer(instance: TaskInstance, misreading: Misreading): string {
  const program = misreading.program ?? instance.program;
  const semantics = { ...instance.semantics, requiresExactReals: false, ...misreading.semantics };
  const stepLimit = Math.max(MIN_STEP_LIMIT, 2 * instance.statistics.maxStepCount);
  const answer = catchEvaluationError(() =>
    instance.solver.findAnswer(options => runProgram(program, { semantics, stepLimit, ...options }))
  );
  return typeof answer === 'string' ? splitAnswer(answer).join(' ') : '';
}

/** Lazily yields each misreading that gives an answer other than the expected one. */
export function* findWrongAnswers(
  instance: TaskInstance,
  misconceptions = MISCONCEPTIONS
): Generator<WrongAnswer> {
  const key = { expected: instance.expected, resultType: instance.solver.resultType };
  for (const misconception of misconceptions) {
    for (const misreading of misconception.listMisreadings(instance)) {
      const answer = findMisreadAnswer(instance, misreading);
      if (answer !== '' && !isAnswerCorrect(key, answer)) {
        yield { misconception, misreading, answer };
      }
    }
  }
}
