import { getDeclaredVariable } from '../inferTypes';
import { ProgramError } from '../programError';
import { flattenExpressions, getBlocks, getRootExpressions } from '../traversal';
import {
  MAIN_NAME,
  type FunctionDefinition,
  type Program,
  type Statement,
  type TypeScope,
} from '../tree';
import { getScope } from '../valueTypes';

function checkReferences(statement: Statement, visibleNames: string[]): void {
  for (const expression of flattenExpressions(getRootExpressions(statement))) {
    const { kind } = expression;
    const isReference = kind === 'variable' || kind === 'element' || kind === 'length';
    if (isReference && !visibleNames.includes(expression.name)) {
      throw new ProgramError(
        `variable "${expression.name}" is undeclared, or is used outside its block or loop`
      );
    }
  }
}

function checkBlock(block: Statement[], outerNames: string[], scope: TypeScope): void {
  const visibleNames = [...outerNames];
  for (const statement of block) {
    checkReferences(statement, visibleNames);
    const declared = getDeclaredVariable(statement, scope);
    if (declared !== null) {
      if (visibleNames.includes(declared.name)) {
        throw new ProgramError(`variable "${declared.name}" is already declared`);
      }
      visibleNames.push(declared.name);
    }
    getBlocks(statement).forEach(nestedBlock => checkBlock(nestedBlock, visibleNames, scope));
    if (statement.kind === 'for') {
      visibleNames.pop();
    }
  }
}

/** Applies Java's block scopes. As in Python, a local hides a global throughout its function. */
export function checkScopes(
  { name, parameters, body }: FunctionDefinition,
  program: Program
): void {
  const scope = getScope(program, name);
  const globalNames = [...scope.globals.keys()].filter(
    globalName => name === MAIN_NAME || !scope.variables.has(globalName)
  );
  checkBlock(body, [...globalNames, ...parameters.map(parameter => parameter.name)], scope);
}
