import { ProgramError } from './programError';
import { flattenBlock, getFunction, listCalls } from './traversal';
import type {
  ExpressionOf,
  FunctionDefinition,
  ProgramTree,
  Statement,
  TypeScope,
  ValueType,
} from './tree';
import { getExpressionType } from './valueTypes';

interface DeclaredVariable {
  name: string;
  type: ValueType;
}

export function getDeclaredVariable(
  statement: Statement,
  scope: TypeScope
): DeclaredVariable | null {
  switch (statement.kind) {
    case 'declaration':
      return { name: statement.name, type: getExpressionType(statement.value, scope) };
    case 'array-declaration':
      return { name: statement.name, type: { shape: statement.shape } };
    case 'input':
      return { name: statement.name, type: 'integer' };
    case 'for':
      return { name: statement.counter, type: 'integer' };
    default:
      return null;
  }
}

function inferParameterTypes(
  { name, parameters }: FunctionDefinition,
  { args }: ExpressionOf<'call'>,
  callerScope: TypeScope
): Map<string, ValueType> {
  return new Map(
    parameters.map((parameter, index) => {
      const argument = args[index];
      if (argument === undefined) {
        throw new ProgramError(`call of "${name}" has no argument for "${parameter.name}"`);
      }
      return [parameter.name, getExpressionType(argument, callerScope)];
    })
  );
}

function inferGlobalTypes({ globals }: ProgramTree): Map<string, ValueType> {
  return new Map(
    globals.map(({ name, value }) => {
      if (value.kind !== 'literal') {
        throw new ProgramError(`global "${name}" must be initialised with a literal`);
      }
      return [name, value.type];
    })
  );
}

/**
 * Returns the scope of each called function. A variable takes the type of its initial value, a
 * parameter that of the first call's argument, and a function that of its first return.
 */
export function inferTypes(tree: ProgramTree): Map<string, TypeScope> {
  const scopes = new Map<string, TypeScope>();
  const globals = inferGlobalTypes(tree);
  const returnTypes = new Map<string, ValueType>();

  function inferCallees(statement: Statement, scope: TypeScope): void {
    for (const call of listCalls(statement)) {
      const callee = getFunction(tree, call.name);
      if (!scopes.has(callee.name)) {
        inferFunction(callee, inferParameterTypes(callee, call, scope));
      }
    }
  }

  function inferFunction(
    { name, body }: FunctionDefinition,
    variables: Map<string, ValueType>
  ): void {
    const scope = { functionName: name, variables, globals, returnTypes };
    scopes.set(name, scope);
    for (const statement of flattenBlock(body)) {
      inferCallees(statement, scope);
      const declared = getDeclaredVariable(statement, scope);
      if (declared !== null && !variables.has(declared.name)) {
        variables.set(declared.name, declared.type);
      }
      if (statement.kind === 'return' && statement.value !== null && !returnTypes.has(name)) {
        returnTypes.set(name, getExpressionType(statement.value, scope));
      }
    }
  }

  inferFunction(tree.main, new Map());
  return scopes;
}
