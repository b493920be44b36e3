import { getAssignedExpression } from '../expressions';
import { ProgramError } from '../programError';
import {
  flattenBlock,
  flattenExpressions,
  getFunction,
  getOperands,
  getRootExpressions,
  listCalls,
} from '../traversal';
import type { Expression, FunctionDefinition, Program, Statement, TypeScope } from '../tree';
import { getScope } from '../valueTypes';

/** Returns whether `expression` is an array element or a global, which a callee can assign. */
function isSharedState(expression: Expression, scope: TypeScope): boolean {
  return (
    expression.kind === 'element' ||
    (expression.kind === 'variable' && !scope.variables.has(expression.name))
  );
}

function hasSideEffects(name: string, program: Program, callerNames: string[] = []): boolean {
  if (callerNames.includes(name)) {
    return false;
  }
  return flattenBlock(getFunction(program, name).body).some(
    statement =>
      statement.kind === 'output' ||
      (statement.kind === 'assignment' &&
        isSharedState(statement.target, getScope(program, name))) ||
      listCalls(statement).some(call => hasSideEffects(call.name, program, [...callerNames, name]))
  );
}

function isShortCircuit(expression: Expression): boolean {
  return expression.kind === 'binary' && ['&&', '||'].includes(expression.operator);
}

/** Returns the groups of operands whose order of evaluation differs between the languages. */
function listUnorderedGroups(statement: Statement): Expression[][] {
  const roots =
    statement.kind === 'assignment'
      ? [...getOperands(statement.target), getAssignedExpression(statement)]
      : getRootExpressions(statement);
  const operations = flattenExpressions(roots).filter(expression => !isShortCircuit(expression));
  return [roots, ...operations.map(getOperands)].filter(group => group.length > 1);
}

function checkStatement(statement: Statement, scope: TypeScope, program: Program): void {
  const isOrderDependent = (operand: Expression): boolean =>
    flattenExpressions([operand]).some(part => part.kind === 'call' || isSharedState(part, scope));

  const isCompound = statement.kind === 'assignment' && statement.operator !== null;
  if (isCompound && flattenExpressions([statement.target]).some(({ kind }) => kind === 'call')) {
    throw new ProgramError(
      `Pascal would repeat the call in the index of "${statement.target.name}"; store its result in a variable first`
    );
  }
  for (const group of listUnorderedGroups(statement)) {
    // C++ and Pascal print each value before they evaluate the next one.
    const isPrinted = statement.kind === 'output' && group === statement.values;
    if (isPrinted || group.filter(isOrderDependent).length > 1) {
      const calls = flattenExpressions(group).filter(expression => expression.kind === 'call');
      const impureCall = calls.find(call => hasSideEffects(call.name, program));
      if (impureCall !== undefined) {
        throw new ProgramError(
          `"${impureCall.name}" has side effects, so the result depends on the order of evaluation; store its result in a variable first`
        );
      }
    }
  }
}

export function checkEvaluationOrder({ name, body }: FunctionDefinition, program: Program): void {
  flattenBlock(body)
    .filter(statement => listCalls(statement).length > 0)
    .forEach(statement => checkStatement(statement, getScope(program, name), program));
}
