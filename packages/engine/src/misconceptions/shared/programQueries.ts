import {
  flattenBlock,
  flattenExpressions,
  getBlocks,
  listFunctions,
  listStatements,
} from '../../program/traversal';
import type { Expression, ExpressionOf, Program, Statement, StatementOf } from '../../program/tree';

type Assignable = ExpressionOf<'variable' | 'element'>;

/** An assignment such as `a = b` or `a[i] = t`. */
export type CopyAssignment = StatementOf<'assignment'> & { value: Assignable };

export function isAssignable(expression: Expression): expression is Assignable {
  return expression.kind === 'variable' || expression.kind === 'element';
}

export function isCopyAssignment(statement: Statement): statement is CopyAssignment {
  return (
    statement.kind === 'assignment' && statement.operator === null && isAssignable(statement.value)
  );
}

/** Returns a string that is equal for expressions of equal structure. */
export function getExpressionKey(expression: Expression): string {
  return JSON.stringify(expression);
}

/** Returns the names of the variables and arrays that `expression` reads. */
export function listReadNames(expression: Expression): string[] {
  return flattenExpressions([expression])
    .filter(isAssignable)
    .map(({ name }) => name);
}

/** Returns whether `block` assigns, at any depth, one of `names` or an element of one. */
export function assignsAnyName(block: Statement[], names: string[]): boolean {
  return flattenBlock(block).some(
    statement => statement.kind === 'assignment' && names.includes(statement.target.name)
  );
}

export function listBlocks(program: Program): Statement[][] {
  const blocks = listFunctions(program).map(({ body }) => body);
  listStatements(program).forEach(statement => blocks.push(...getBlocks(statement)));
  return blocks;
}

/** Returns each statement with the one that follows it in its block. */
export function listAdjacentPairs(program: Program): [Statement, Statement][] {
  const pairs: [Statement, Statement][] = [];
  for (const block of listBlocks(program)) {
    block.forEach((statement, index) => {
      const nextStatement = block[index + 1];
      if (nextStatement !== undefined) {
        pairs.push([statement, nextStatement]);
      }
    });
  }
  return pairs;
}
