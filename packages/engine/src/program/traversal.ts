import { ProgramError } from './programError';
import type {
  Expression,
  ExpressionOf,
  FunctionDefinition,
  ProgramTree,
  Statement,
  StatementOf,
} from './tree';

export function getOperands(expression: Expression): Expression[] {
  switch (expression.kind) {
    case 'variable':
    case 'literal':
    case 'length':
      return [];
    case 'binary':
      return [expression.left, expression.right];
    case 'element':
      return expression.indexes;
    case 'unary':
      return [expression.operand];
    case 'builtin':
    case 'call':
      return expression.args;
  }
}

/** Returns the outermost expressions of `statement`, without those of its nested blocks. */
export function getRootExpressions(statement: Statement): Expression[] {
  switch (statement.kind) {
    case 'declaration':
    case 'return':
      return statement.value === null ? [] : [statement.value];
    case 'assignment':
      return [statement.target, statement.value];
    case 'output':
      return statement.values;
    case 'branch':
    case 'while':
      return [statement.condition];
    case 'for':
      return [statement.start, statement.bound];
    case 'procedure-call':
      return [statement.call];
    case 'array-declaration':
    case 'input':
    case 'break':
    case 'continue':
      return [];
  }
}

export function isLoop(statement: Statement): statement is StatementOf<'for' | 'while'> {
  return statement.kind === 'for' || statement.kind === 'while';
}

export function getBlocks(statement: Statement): Statement[][] {
  if (statement.kind === 'branch') {
    return [statement.thenBody, statement.elseBody];
  }
  return isLoop(statement) ? [statement.body] : [];
}

/** Returns whether `block` has a `kind` jump outside its nested loops. */
export function hasJump(block: Statement[], kind: 'break' | 'continue'): boolean {
  return block.some(
    statement =>
      statement.kind === kind ||
      (!isLoop(statement) && getBlocks(statement).some(nestedBlock => hasJump(nestedBlock, kind)))
  );
}

/** Returns the next arm of an else-if ladder, or null. */
export function getElseIf({ elseBody }: StatementOf<'branch'>): StatementOf<'branch'> | null {
  const first = elseBody[0];
  return elseBody.length === 1 && first?.kind === 'branch' ? first : null;
}

function collectExpressions(roots: Expression[], expressions: Expression[]): Expression[] {
  for (const root of roots) {
    collectExpressions(getOperands(root), expressions).push(root);
  }
  return expressions;
}

/** Returns `roots` and all their subexpressions, each after its operands. */
export function flattenExpressions(roots: Expression[]): Expression[] {
  return collectExpressions(roots, []);
}

function collectStatements(blocks: Statement[][], statements: Statement[]): Statement[] {
  for (const block of blocks) {
    for (const statement of block) {
      statements.push(statement);
      collectStatements(getBlocks(statement), statements);
    }
  }
  return statements;
}

/** Returns the statements of `block` at every depth, in listing order. */
export function flattenBlock(block: Statement[]): Statement[] {
  return collectStatements([block], []);
}

export function getFunction({ functions }: ProgramTree, name: string): FunctionDefinition {
  const definition = functions.find(candidate => candidate.name === name);
  if (definition === undefined) {
    throw new ProgramError(`function "${name}" is not defined`);
  }
  return definition;
}

/** Returns the defined functions, then the main program. */
export function listFunctions(program: ProgramTree): FunctionDefinition[] {
  return [...program.functions, program.main];
}

/** Returns every statement of the functions and the main program, in listing order. */
export function listStatements(program: ProgramTree): Statement[] {
  return collectStatements(
    listFunctions(program).map(({ body }) => body),
    []
  );
}

export function listExpressions(program: ProgramTree): Expression[] {
  const expressions: Expression[] = [];
  for (const statement of listStatements(program)) {
    collectExpressions(getRootExpressions(statement), expressions);
  }
  return expressions;
}

/** Returns the calls in the expressions of `statement`, innermost first. */
export function listCalls(statement: Statement): ExpressionOf<'call'>[] {
  return flattenExpressions(getRootExpressions(statement)).filter(
    expression => expression.kind === 'call'
  );
}

/** Returns the variables that `program` reads from standard input, in order. */
export function listInputNames(program: ProgramTree): string[] {
  return program.main.body.filter(statement => statement.kind === 'input').map(({ name }) => name);
}

/** Returns the functions that an earlier function calls, which need a forward declaration. */
export function listForwardReferences({ functions }: ProgramTree): FunctionDefinition[] {
  return functions.filter(({ name }, index) => {
    const earlierStatements = flattenBlock(functions.slice(0, index).flatMap(({ body }) => body));
    return earlierStatements.flatMap(listCalls).some(call => call.name === name);
  });
}
