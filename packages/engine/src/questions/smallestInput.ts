import { EvaluationError } from '../evaluator/evaluationError';
import { ProgramError } from '../program/programError';
import { listInputNames } from '../program/traversal';
import type { Program } from '../program/tree';
import {
  formatTargetOutput,
  readOutputLine,
  type QuestionOf,
  type QuestionSolver,
  type Runner,
} from './question';

const MAX_CANDIDATE_COUNT = 50;

export function createSmallestInputSolver(
  question: QuestionOf<'smallest-input'>,
  program: Program,
  runOriginal: Runner
): QuestionSolver {
  const { min, max } = question;
  const [name, ...otherNames] = listInputNames(program);
  if (name === undefined || otherNames.length > 0) {
    throw new ProgramError('a smallest-input program must have exactly one readInput');
  }
  if (max - min + 1 > MAX_CANDIDATE_COUNT) {
    throw new ProgramError(`range ${min}..${max} exceeds ${MAX_CANDIDATE_COUNT} candidates`);
  }
  const target =
    'output' in question ? question.output : readOutputLine(runOriginal, [question.sampleInput]);
  if (target === '') {
    throw new EvaluationError('the target output is empty');
  }
  return {
    resultType: 'integer',
    findAnswer: run => {
      for (let candidate = min; candidate <= max; candidate += 1) {
        if (readOutputLine(run, [candidate]) === target) {
          return String(candidate);
        }
      }
      throw new EvaluationError(`no input in ${min}..${max} prints ${target}`);
    },
    describeQuestion: () => ({
      prompt: `What is the smallest input ${name} from ${min} to ${max} for which the program prints ${formatTargetOutput(target)}?`,
    }),
    listTracedInputs: expected => [[Number(expected)]],
  };
}
