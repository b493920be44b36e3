import { ProgramError } from './programError';
import type { Expression, ExpressionOf, Program, TypeScope, ValueType } from './tree';

export function getScope({ scopes }: Program, functionName: string): TypeScope {
  const scope = scopes.get(functionName);
  if (scope === undefined) {
    throw new ProgramError(`function "${functionName}" is never called`);
  }
  return scope;
}

export function getVariableType(name: string, scope: TypeScope): ValueType {
  return scope.variables.get(name) ?? scope.globals.get(name) ?? 'integer';
}

/** Returns the length of each dimension of `type`: none for a scalar. */
export function getShape(type: ValueType): number[] {
  return typeof type === 'string' ? [] : type.shape;
}

export function getLength({ name, dimension }: ExpressionOf<'length'>, scope: TypeScope): number {
  const length = getShape(getVariableType(name, scope))[dimension];
  if (length === undefined) {
    throw new ProgramError(`len: "${name}" has no dimension ${dimension}`);
  }
  return length;
}

function getNumericType(operands: Expression[], scope: TypeScope): ValueType {
  return operands.some(operand => getExpressionType(operand, scope) === 'real')
    ? 'real'
    : 'integer';
}

function getBinaryType(
  { operator, left, right }: ExpressionOf<'binary'>,
  scope: TypeScope
): ValueType {
  switch (operator) {
    case '+':
    case '-':
    case '*':
      return getNumericType([left, right], scope);
    case '/':
      return 'real';
    case '//':
    case '%':
      return 'integer';
    default:
      return 'boolean';
  }
}

export function getExpressionType(expression: Expression, scope: TypeScope): ValueType {
  switch (expression.kind) {
    case 'literal':
      return expression.type;
    case 'variable':
      return getVariableType(expression.name, scope);
    case 'binary':
      return getBinaryType(expression, scope);
    case 'element':
    case 'length':
      return 'integer';
    case 'unary':
      return getExpressionType(expression.operand, scope);
    case 'builtin':
      return getNumericType(expression.args, scope);
    case 'call':
      // A recursive call can precede the first return; checkTypes verifies this default.
      return scope.returnTypes.get(expression.name) ?? 'integer';
  }
}
