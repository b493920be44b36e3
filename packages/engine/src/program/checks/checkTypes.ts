import { getAssignedExpression } from '../expressions';
import { getDeclaredVariable } from '../inferTypes';
import { ProgramError } from '../programError';
import {
  flattenBlock,
  flattenExpressions,
  getFunction,
  getOperands,
  getRootExpressions,
} from '../traversal';
import type {
  BinaryOperator,
  Expression,
  FunctionDefinition,
  Program,
  Statement,
  TypeScope,
  ValueType,
} from '../tree';
import { getExpressionType, getScope, getShape, getVariableType } from '../valueTypes';

const NUMBER_PAIRS = ['integer, integer', 'integer, real', 'real, integer', 'real, real'];
const STORABLE_TYPES = ['integer', 'real', 'boolean'];

function formatTypes(types: ValueType[]): string {
  return types
    .map(type => (typeof type === 'string' ? type : `integer[${type.shape.join('][')}]`))
    .join(', ');
}

function assertSignature(subject: string, types: ValueType[], signatures: string[]): void {
  const signature = formatTypes(types);
  if (!signatures.includes(signature)) {
    throw new ProgramError(
      `${subject} expects (${signatures.join(') or (')}), received (${signature})`
    );
  }
}

function listOperatorSignatures(operator: BinaryOperator): string[] {
  switch (operator) {
    case '//':
    case '%':
      return ['integer, integer'];
    case '&&':
    case '||':
      return ['boolean, boolean'];
    case '==':
    case '!=':
      return [...NUMBER_PAIRS, 'boolean, boolean'];
    default:
      return NUMBER_PAIRS;
  }
}

function checkOperands(expression: Expression, scope: TypeScope, program: Program): void {
  const types = getOperands(expression).map(operand => getExpressionType(operand, scope));
  switch (expression.kind) {
    case 'literal':
    case 'variable':
    case 'length':
      return;
    case 'binary':
      return assertSignature(
        expression.operator,
        types,
        listOperatorSignatures(expression.operator)
      );
    case 'unary': {
      const signatures = expression.operator === '!' ? ['boolean'] : ['integer', 'real'];
      return assertSignature(expression.operator, types, signatures);
    }
    case 'element': {
      const shape = getShape(getVariableType(expression.name, scope));
      return assertSignature(`index of "${expression.name}"`, types, [
        formatTypes(shape.map(() => 'integer')),
      ]);
    }
    case 'builtin': {
      const signatures =
        expression.name === 'abs' ? ['integer', 'real'] : ['integer, integer', 'real, real'];
      return assertSignature(expression.name, types, signatures);
    }
    case 'call': {
      const { parameters } = getFunction(program, expression.name);
      const calleeScope = getScope(program, expression.name);
      const parameterTypes = parameters.map(({ name }) => getVariableType(name, calleeScope));
      return assertSignature(`function "${expression.name}"`, types, [formatTypes(parameterTypes)]);
    }
  }
}

function checkStatement(statement: Statement, scope: TypeScope): void {
  const types = getRootExpressions(statement).map(root => getExpressionType(root, scope));
  switch (statement.kind) {
    case 'declaration':
      return assertSignature(`variable "${statement.name}"`, types, STORABLE_TYPES);
    case 'assignment': {
      const valueType = getExpressionType(getAssignedExpression(statement), scope);
      const subject = `assignment to "${statement.target.name}"`;
      assertSignature(subject, [valueType], STORABLE_TYPES);
      return assertSignature(subject, [valueType], [formatTypes(types.slice(0, 1))]);
    }
    case 'output':
      return types.forEach(type =>
        assertSignature('output', [type], [...STORABLE_TYPES, 'string'])
      );
    case 'branch':
    case 'while':
      return assertSignature('condition', types, ['boolean']);
    case 'for':
      return assertSignature(`range of "${statement.counter}"`, types, ['integer, integer']);
    case 'return': {
      const returnType = scope.returnTypes.get(scope.functionName);
      const subject = `return of "${scope.functionName}"`;
      assertSignature(subject, types, ['', ...STORABLE_TYPES]);
      return assertSignature(subject, types, [formatTypes(returnType ? [returnType] : [])]);
    }
    default:
      return;
  }
}

function checkCallResult(expression: Expression, statement: Statement, scope: TypeScope): void {
  const isResultUnused = statement.kind === 'procedure-call' && statement.call === expression;
  if (expression.kind === 'call' && scope.returnTypes.has(expression.name) === isResultUnused) {
    const fault = isResultUnused ? 'returns a value that is unused' : 'returns no value';
    throw new ProgramError(`function "${expression.name}" ${fault}`);
  }
}

/** Allows no implicit conversion: Python would keep an integer that the others turn into a real. */
export function checkTypes({ name, parameters, body }: FunctionDefinition, program: Program): void {
  const scope = getScope(program, name);
  for (const parameter of parameters) {
    const type = getVariableType(parameter.name, scope);
    if (typeof type === 'string') {
      const signatures = parameter.isVar ? ['integer[]'] : STORABLE_TYPES;
      assertSignature(`parameter "${parameter.name}"`, [type], signatures);
    }
  }
  for (const statement of flattenBlock(body)) {
    for (const expression of flattenExpressions(getRootExpressions(statement))) {
      checkCallResult(expression, statement, scope);
      checkOperands(expression, scope, program);
    }
    checkStatement(statement, scope);
    const declared = getDeclaredVariable(statement, scope);
    if (declared !== null) {
      const firstType = formatTypes([getVariableType(declared.name, scope)]);
      assertSignature(`every declaration of "${declared.name}"`, [declared.type], [firstType]);
    }
  }
}
