import { ProgramError } from '../programError';
import { flattenBlock, getBlocks, hasJump, listCalls } from '../traversal';
import {
  MAIN_NAME,
  type FunctionDefinition,
  type Program,
  type Statement,
  type StatementOf,
} from '../tree';
import { getScope } from '../valueTypes';

/** Returns whether control can reach the statement after `statement`, by Java's rules. */
function canComplete(statement: Statement): boolean {
  switch (statement.kind) {
    case 'return':
    case 'break':
    case 'continue':
      return false;
    case 'branch':
      return statement.thenBody.every(canComplete) || statement.elseBody.every(canComplete);
    case 'while':
      return statement.condition.kind !== 'literal' || hasJump(statement.body, 'break');
    default:
      return true;
  }
}

function checkForLoop(loop: StatementOf<'for'>): void {
  const assignsCounter = flattenBlock(loop.body).some(
    statement => statement.kind === 'assignment' && statement.target.name === loop.counter
  );
  if (assignsCounter) {
    throw new ProgramError(`counter "${loop.counter}" is assigned in the body of its loop`);
  }
  if (listCalls(loop).length > 0) {
    throw new ProgramError(`range of "${loop.counter}" has a call; store its result in a variable`);
  }
}

function checkStatement(statement: Statement, { name, body }: FunctionDefinition): void {
  const isTopLevelOnly = statement.kind === 'array-declaration' || statement.kind === 'input';
  if (isTopLevelOnly && !(name === MAIN_NAME && body.includes(statement))) {
    throw new ProgramError(
      `${statement.kind} of "${statement.name}" must be a top-level statement`
    );
  }
  if (statement.kind === 'return' && name === MAIN_NAME) {
    throw new ProgramError('return is outside a function');
  }
  if (getBlocks(statement)[0]?.length === 0) {
    throw new ProgramError(`a ${statement.kind} statement in "${name}" has an empty body`);
  }
  if (statement.kind === 'for') {
    checkForLoop(statement);
  }
}

export function checkControlFlow(definition: FunctionDefinition, program: Program): void {
  const { name, body } = definition;
  const statements = flattenBlock(body);
  statements.forEach(statement => checkStatement(statement, definition));
  if (hasJump(body, 'break') || hasJump(body, 'continue')) {
    throw new ProgramError(`break or continue in "${name}" is outside a loop`);
  }
  const blocks = [body, ...statements.flatMap(getBlocks)];
  if (!blocks.every(block => block.slice(0, -1).every(canComplete))) {
    throw new ProgramError(`"${name}" has an unreachable statement`);
  }
  if (getScope(program, name).returnTypes.has(name) && body.every(canComplete)) {
    throw new ProgramError(`function "${name}" can end without returning a value`);
  }
}
