import jsep from 'jsep';
import { createBinary, getLiteralNumber } from './expressions';
import { ProgramError } from './programError';
import { BINARY_OPERATORS, type Expression } from './tree';

jsep.addBinaryOp('//', 10);

const MAX_CACHE_SIZE = 5000;
const expressionCache = new Map<string, Expression>();

function convertLiteral({ value, raw }: jsep.Literal): Expression {
  switch (typeof value) {
    case 'number':
      return { kind: 'literal', type: raw.includes('.') ? 'real' : 'integer', value };
    case 'boolean':
      return { kind: 'literal', type: 'boolean', value };
    case 'string':
      if (!/^[\w *#+=:.!?-]+$/.test(value)) {
        throw new ProgramError(`string ${raw} is empty or has an unsupported character`);
      }
      return { kind: 'literal', type: 'string', value };
    default:
      throw new ProgramError(`unsupported literal ${raw}`);
  }
}

function convertUnary({ operator, argument }: jsep.UnaryExpression): Expression {
  if (operator !== '-' && operator !== '!') {
    throw new ProgramError(`unsupported unary operator ${operator}`);
  }
  const operand = convertNode(argument);
  if (operator === '-' && operand.kind === 'literal' && typeof operand.value === 'number') {
    return { ...operand, value: 0 - operand.value };
  }
  return { kind: 'unary', operator, operand };
}

/** Returns `3` for `-3` and `3 * x` for `-3 * x`; null if `term` has no such sign. */
function removeMinusSign(term: Expression): Expression | null {
  if (term.kind === 'binary' && term.operator === '*') {
    const left = removeMinusSign(term.left);
    return left && { ...term, left };
  }
  const value = getLiteralNumber(term) ?? 0;
  return term.kind === 'literal' && value < 0 ? { ...term, value: -value } : null;
}

function convertBinary(node: jsep.BinaryExpression): Expression {
  const operator = BINARY_OPERATORS.find(candidate => candidate === node.operator);
  if (operator === undefined) {
    throw new ProgramError(`unsupported binary operator ${node.operator}`);
  }
  const left = convertNode(node.left);
  const right = convertNode(node.right);
  const positiveTerm = operator === '+' || operator === '-' ? removeMinusSign(right) : null;
  if (positiveTerm !== null) {
    return createBinary(left, operator === '+' ? '-' : '+', positiveTerm);
  }
  return createBinary(left, operator, right);
}

function convertMember({ computed, object, property }: jsep.MemberExpression): Expression {
  const array = convertNode(object);
  if (computed && array.kind === 'variable') {
    return { kind: 'element', name: array.name, indexes: [convertNode(property)] };
  }
  if (computed && array.kind === 'element') {
    return { ...array, indexes: [...array.indexes, convertNode(property)] };
  }
  throw new ProgramError('member access must be a[i] or a[i][j]');
}

function convertLength([array, ...otherArgs]: Expression[]): Expression {
  if (otherArgs.length === 0 && array?.kind === 'variable') {
    return { kind: 'length', name: array.name, dimension: 0 };
  }
  if (otherArgs.length === 0 && array?.kind === 'element' && array.indexes.length === 1) {
    return { kind: 'length', name: array.name, dimension: 1 };
  }
  throw new ProgramError('len takes one array, matrix or matrix row');
}

function convertCall(node: jsep.CallExpression): Expression {
  const callee = convertNode(node.callee);
  if (callee.kind !== 'variable') {
    throw new ProgramError('the callee must be a function name');
  }
  const { name } = callee;
  const args = node.arguments.map(convertNode);
  if (name === 'abs' || name === 'min' || name === 'max') {
    return { kind: 'builtin', name, args };
  }
  return name === 'len' ? convertLength(args) : { kind: 'call', name, args };
}

function convertNode(jsepNode: jsep.Expression): Expression {
  const node = jsepNode as jsep.CoreExpression;
  switch (node.type) {
    case 'Literal':
      return convertLiteral(node);
    case 'Identifier':
      return { kind: 'variable', name: node.name };
    case 'UnaryExpression':
      return convertUnary(node);
    case 'BinaryExpression':
      return convertBinary(node);
    case 'MemberExpression':
      return convertMember(node);
    case 'CallExpression':
      return convertCall(node);
    default:
      throw new ProgramError(`unsupported syntax ${node.type}`);
  }
}

function parseSource(source: string): Expression {
  try {
    return convertNode(jsep(source));
  } catch (error) {
    throw new ProgramError(`cannot parse expression "${source}": ${String(error)}`);
  }
}

/** Parses a template's expression. `x + -3` becomes `x - 3`. */
export function parseExpression(source: string): Expression {
  let expression = expressionCache.get(source);
  if (expression === undefined) {
    expression = parseSource(source);
    if (expressionCache.size >= MAX_CACHE_SIZE) {
      expressionCache.clear();
    }
    expressionCache.set(source, expression);
  }
  return expression;
}
