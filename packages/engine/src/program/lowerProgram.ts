import type { Lang } from '../task';
import { createBinary, getLoopCondition, getLoopUpdate } from './expressions';
import { mapProgram } from './mapProgram';
import { ProgramError } from './programError';
import { hasJump } from './traversal';
import type {
  ArithmeticOperator,
  BinaryOperator,
  Expression,
  Program,
  Statement,
  StatementOf,
} from './tree';

/** Maps `outer` to each `inner` for which `x outer (a inner b)` equals `x outer a inner b`. */
const ASSOCIATIVE_OPERATORS: Partial<Record<ArithmeticOperator, BinaryOperator[]>> = {
  '+': ['+', '-'],
  '*': ['*'],
};

/** Returns `left operator right`, grouped as `s + i + 3` instead of `s + (i + 3)`. */
function prependOperand(
  left: Expression,
  operator: ArithmeticOperator,
  right: Expression
): Expression {
  if (right.kind === 'binary' && ASSOCIATIVE_OPERATORS[operator]?.includes(right.operator)) {
    return { ...right, left: prependOperand(left, operator, right.left) };
  }
  return createBinary(left, operator, right);
}

function lowerAssignment(assignment: StatementOf<'assignment'>): Statement {
  const { target, operator, value } = assignment;
  if (operator === null) {
    return assignment;
  }
  return { ...assignment, operator: null, value: prependOperand(target, operator, value) };
}

function lowerSteppedLoop(loop: StatementOf<'for'>): Statement[] {
  if (hasJump(loop.body, 'continue')) {
    throw new ProgramError(
      `loop "${loop.counter}" has step ${loop.step}, so continue would skip its update in Pascal`
    );
  }
  const update = lowerAssignment(getLoopUpdate(loop));
  return [
    { kind: 'declaration', name: loop.counter, value: loop.start },
    { kind: 'while', condition: getLoopCondition(loop), body: [...loop.body, update] },
  ];
}

function lowerForPascal(statement: Statement): Statement | Statement[] {
  if (statement.kind === 'for' && Math.abs(statement.step) !== 1) {
    return lowerSteppedLoop(statement);
  }
  return statement.kind === 'assignment' ? lowerAssignment(statement) : statement;
}

/**
 * Replaces what `lang` cannot express: Pascal has no `+=`, and its `for` steps only by one. The
 * evaluator runs the result, so traces and explanations match the listing.
 */
export function lowerProgram(program: Program, lang: Lang): Program {
  return lang === 'pas' ? mapProgram(program, { mapStatement: lowerForPascal }) : program;
}
