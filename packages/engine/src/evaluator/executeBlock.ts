import { isInLoopRange } from '../program/expressions';
import type { Statement, StatementOf } from '../program/tree';
import { checkRange } from './arithmetic';
import { callFunction, evaluateExpression, evaluateNumber } from './evaluateExpression';
import { EvaluationError } from './evaluationError';
import { executeSimpleStatement } from './executeSimpleStatement';
import { completeStep, writeVariable, type Machine } from './machine';

/** How a statement ended. */
type Completion = 'normal' | 'break' | 'continue' | 'return';

function testCondition(statement: StatementOf<'branch' | 'while'>, machine: Machine): boolean {
  machine.frame.statement = statement;
  const result = Boolean(evaluateExpression(statement.condition, machine));
  const { trueConditions, falseConditions } = machine.statistics;
  (result ? trueConditions : falseConditions).add(statement);
  completeStep({ kind: 'condition', statement, result }, machine);
  return result;
}

/** Runs `body` for as long as `startIteration` returns true. */
function repeatBlock(
  body: Statement[],
  startIteration: () => boolean,
  machine: Machine
): Completion {
  while (startIteration()) {
    const completion = executeBlock(body, machine);
    if (completion === 'return') {
      return completion;
    }
    if (completion === 'break') {
      break;
    }
  }
  return 'normal';
}

interface LoopState {
  start: number;
  bound: number;
  nextValue: number;
}

function advanceCounter(loop: StatementOf<'for'>, state: LoopState, machine: Machine): boolean {
  // C++ and Java evaluate the bound before each iteration, Python and Pascal only once.
  if (evaluateNumber(loop.bound, machine) !== state.bound) {
    throw new EvaluationError(`the bound of loop "${loop.counter}" changes in its body`);
  }
  const result = checkRange(state.nextValue, machine);
  state.nextValue += loop.step;
  const isInRange = isInLoopRange(loop, result, state.bound);
  const isAssigned = isInRange || machine.semantics.assignsCounterPastBound;
  const write = isAssigned ? writeVariable(loop.counter, result, machine) : undefined;
  machine.frame.expressionValues?.set(loop.start, state.start);
  completeStep(
    { kind: isInRange ? 'loop-next' : 'loop-end', statement: loop, result, write },
    machine
  );
  return isInRange;
}

function executeForLoop(loop: StatementOf<'for'>, machine: Machine): Completion {
  const start = evaluateNumber(loop.start, machine);
  const state = { start, bound: evaluateNumber(loop.bound, machine), nextValue: start };
  const completion = repeatBlock(loop.body, () => advanceCounter(loop, state, machine), machine);
  machine.frame.variables.delete(loop.counter);
  return completion;
}

function executeStatement(statement: Statement, machine: Machine): Completion {
  machine.frame.statement = statement;
  switch (statement.kind) {
    case 'assignment':
    case 'declaration':
    case 'array-declaration':
    case 'input':
    case 'output':
      completeStep(executeSimpleStatement(statement, machine), machine);
      return 'normal';
    case 'branch': {
      const body = testCondition(statement, machine) ? statement.thenBody : statement.elseBody;
      return executeBlock(body, machine);
    }
    case 'for':
      return executeForLoop(statement, machine);
    case 'while':
      return repeatBlock(statement.body, () => testCondition(statement, machine), machine);
    case 'break':
    case 'continue':
      completeStep({ kind: 'jump', statement }, machine);
      return statement.kind;
    case 'return': {
      const result = statement.value && evaluateExpression(statement.value, machine);
      machine.frame.returnValue = result;
      completeStep({ kind: 'return', statement, result: result ?? undefined }, machine);
      return 'return';
    }
    case 'procedure-call':
      // The call is this statement's only step.
      callFunction(statement.call, machine);
      machine.frame.expressionValues?.clear();
      return 'normal';
  }
}

export function executeBlock(block: Statement[], machine: Machine): Completion {
  for (const statement of block) {
    const completion = executeStatement(statement, machine);
    if (completion !== 'normal') {
      return completion;
    }
  }
  return 'normal';
}
