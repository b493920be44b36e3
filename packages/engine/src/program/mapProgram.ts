import { ProgramError } from './programError';
import { isLoop } from './traversal';
import type { Expression, FunctionDefinition, Program, Statement } from './tree';

/** Each callback receives a node whose children are already mapped, then the original node. */
export interface ProgramMapper {
  /** Also receives assignment targets and procedure calls, which must remain such. */
  mapExpression?: (expression: Expression, original: Expression) => Expression;
  /** An array replaces the statement with any number of statements. */
  mapStatement?: (statement: Statement, original: Statement) => Statement | Statement[];
  mapBlock?: (block: Statement[], original: Statement[]) => Statement[];
}

type Transform = (expression: Expression) => Expression;

/** Returns `expression` with `transform` applied to its direct operands. */
export function mapOperands(expression: Expression, transform: Transform): Expression {
  switch (expression.kind) {
    case 'variable':
    case 'literal':
    case 'length':
      return expression;
    case 'binary':
      return {
        ...expression,
        left: transform(expression.left),
        right: transform(expression.right),
      };
    case 'element':
      return { ...expression, indexes: expression.indexes.map(transform) };
    case 'unary':
      return { ...expression, operand: transform(expression.operand) };
    case 'builtin':
    case 'call':
      return { ...expression, args: expression.args.map(transform) };
  }
}

function mapRootExpressions(statement: Statement, transform: Transform): Statement {
  switch (statement.kind) {
    case 'declaration':
    case 'return':
      return statement.value === null
        ? statement
        : { ...statement, value: transform(statement.value) };
    case 'assignment': {
      const target = transform(statement.target);
      if (target.kind !== 'variable' && target.kind !== 'element') {
        throw new ProgramError(`mapExpression turned an assignment target into a ${target.kind}`);
      }
      return { ...statement, target, value: transform(statement.value) };
    }
    case 'output':
      return { ...statement, values: statement.values.map(transform) };
    case 'branch':
    case 'while':
      return { ...statement, condition: transform(statement.condition) };
    case 'for':
      return { ...statement, start: transform(statement.start), bound: transform(statement.bound) };
    case 'procedure-call': {
      const call = transform(statement.call);
      if (call.kind !== 'call') {
        throw new ProgramError(`mapExpression turned a procedure call into a ${call.kind}`);
      }
      return { ...statement, call };
    }
    case 'array-declaration':
    case 'input':
    case 'break':
    case 'continue':
      return statement;
  }
}

function rewriteExpression(original: Expression, mapper: ProgramMapper): Expression {
  const expression = mapOperands(original, operand => rewriteExpression(operand, mapper));
  return mapper.mapExpression?.(expression, original) ?? expression;
}

function rewriteNestedBlocks(statement: Statement, mapper: ProgramMapper): Statement {
  if (statement.kind === 'branch') {
    return {
      ...statement,
      thenBody: rewriteBlock(statement.thenBody, mapper),
      elseBody: rewriteBlock(statement.elseBody, mapper),
    };
  }
  return isLoop(statement)
    ? { ...statement, body: rewriteBlock(statement.body, mapper) }
    : statement;
}

function rewriteStatement(original: Statement, mapper: ProgramMapper): Statement | Statement[] {
  const header = mapper.mapExpression
    ? mapRootExpressions(original, root => rewriteExpression(root, mapper))
    : original;
  const statement = rewriteNestedBlocks(header, mapper);
  return mapper.mapStatement?.(statement, original) ?? statement;
}

function rewriteBlock(original: Statement[], mapper: ProgramMapper): Statement[] {
  const block: Statement[] = [];
  for (const statement of original) {
    const replacement = rewriteStatement(statement, mapper);
    if (Array.isArray(replacement)) {
      block.push(...replacement);
    } else {
      block.push(replacement);
    }
  }
  return mapper.mapBlock?.(block, original) ?? block;
}

function rewriteFunction(original: FunctionDefinition, mapper: ProgramMapper): FunctionDefinition {
  return { ...original, body: rewriteBlock(original.body, mapper) };
}

/**
 * Rewrites the functions and the main program bottom-up, leaving `program` unchanged. The result
 * keeps the original's types and is not checked again; a new variable counts as an integer.
 */
export function mapProgram(program: Program, mapper: ProgramMapper): Program {
  return {
    ...program,
    functions: program.functions.map(definition => rewriteFunction(definition, mapper)),
    main: rewriteFunction(program.main, mapper),
  };
}

/** Returns `program` with `replacement` in place of `target`, one of its own statements. */
export function replaceStatement(
  program: Program,
  target: Statement,
  replacement: Statement | Statement[]
): Program {
  return mapProgram(program, {
    mapStatement: (statement, original) => (original === target ? replacement : statement),
  });
}
