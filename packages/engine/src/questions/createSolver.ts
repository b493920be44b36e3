import type { Semantics } from '../evaluator/semantics';
import type { Program } from '../program/tree';
import { createExecutionCountSolver } from './executionCount';
import { createFinalValueSolver } from './finalValue';
import { createMatchingInputCountSolver } from './matchingInputCount';
import { createOutputSolver } from './output';
import type { Question, QuestionSolver, Runner } from './question';
import { createSmallestInputSolver } from './smallestInput';
import { createValueSequenceSolver } from './valueSequence';

interface SolverContext {
  program: Program;
  semantics: Semantics;
  run: Runner;
}

export function createSolver(
  question: Question,
  { program, semantics, run }: SolverContext
): QuestionSolver {
  switch (question.kind) {
    case 'output':
      return createOutputSolver(program);
    case 'final-value':
      return createFinalValueSolver(question, program, semantics);
    case 'execution-count':
      return createExecutionCountSolver(question, program);
    case 'value-sequence':
      return createValueSequenceSolver(question, program, semantics);
    case 'matching-input-count':
      return createMatchingInputCountSolver(question, program);
    case 'smallest-input':
      return createSmallestInputSolver(question, program, run);
  }
}
