import { formatWithFraction } from '../evaluator/semantics';
import { getLiteralNumber } from '../program/expressions';
import type { Expression, ExpressionOf, Scalar, ValueType } from '../program/tree';
import { getExpressionType } from '../program/valueTypes';
import { PRECEDENCE, type Fragment, type PrintContext, type Syntax } from './syntax';

export function printLiteral(value: Scalar, type: ValueType, syntax: Syntax): string {
  switch (typeof value) {
    case 'number':
      return type === 'real' ? formatWithFraction(value) : String(value);
    case 'boolean':
      return value ? syntax.trueLiteral : syntax.falseLiteral;
    case 'string':
      return `"${value}"`;
  }
}

/** Prints a real division of two integers as `a / 2.0` or `(double) a / b`. */
function printWidenedDivision(division: ExpressionOf<'binary'>, context: PrintContext): string {
  const { left, right } = division;
  if (right.kind === 'literal') {
    return printExpression({ ...division, right: { ...right, type: 'real' } }, context);
  }
  if (left.kind === 'literal') {
    return printExpression({ ...division, left: { ...left, type: 'real' } }, context);
  }
  const dividend = printOperand(left, PRECEDENCE.unary, context);
  return `(double) ${dividend} / ${printOperand(right, PRECEDENCE.unary, context)}`;
}

function printBinary(expression: ExpressionOf<'binary'>, context: PrintContext): Fragment {
  const { operator, left, right } = expression;
  const { syntax, scope } = context;
  const { text, precedence } = syntax.operators[operator];
  if (
    syntax.printLastIndex &&
    left.kind === 'length' &&
    operator === '-' &&
    getLiteralNumber(right) === 1
  ) {
    return { text: syntax.printLastIndex(left), precedence: PRECEDENCE.primary };
  }
  const needsRealOperand =
    operator === '/' &&
    syntax.hasOverloadedDivision &&
    [left, right].every(operand => getExpressionType(operand, scope) === 'integer');
  if (needsRealOperand) {
    return { text: printWidenedDivision(expression, context), precedence };
  }
  // Operators associate to the left, but comparisons would chain in Python.
  const leftPrecedence = precedence === PRECEDENCE.comparison ? precedence + 1 : precedence;
  const leftText = printExpression(left, context, leftPrecedence);
  return {
    text: `${leftText} ${text} ${printOperand(right, precedence + 1, context)}`,
    precedence,
  };
}

function printUnary({ operator, operand }: ExpressionOf<'unary'>, context: PrintContext): Fragment {
  const { text, precedence } =
    operator === '!' ? context.syntax.operators['!'] : { text: '-', precedence: PRECEDENCE.unary };
  return { text: text + printOperand(operand, PRECEDENCE.primary, context), precedence };
}

/** Returns `a, b, c` for `max(a, max(b, c))` where the language allows it. */
function listBuiltinArguments(
  { name, args }: ExpressionOf<'builtin'>,
  syntax: Syntax
): Expression[] {
  if (!syntax.hasVariadicMinMax || name === 'abs') {
    return args;
  }
  return args.flatMap(argument =>
    argument.kind === 'builtin' && argument.name === name
      ? listBuiltinArguments(argument, syntax)
      : argument
  );
}

function printPrimary(
  expression: Exclude<Expression, { kind: 'binary' | 'unary' }>,
  context: PrintContext
): string {
  const { syntax, scope } = context;
  switch (expression.kind) {
    case 'literal':
      return printLiteral(expression.value, expression.type, syntax);
    case 'variable':
      return expression.name;
    case 'element':
      return `${expression.name}[${printList(expression.indexes, context, syntax.indexSeparator)}]`;
    case 'length':
      return syntax.printLength(expression, scope);
    case 'builtin':
      return `${syntax.builtinPrefix}${expression.name}(${printList(listBuiltinArguments(expression, syntax), context)})`;
    case 'call':
      return `${expression.name}(${printList(expression.args, context)})`;
  }
}

/** Prints `expression`, in parentheses if it binds less tightly than `minPrecedence`. */
export function printExpression(
  expression: Expression,
  context: PrintContext,
  minPrecedence = 0
): string {
  if (expression.kind !== 'binary' && expression.kind !== 'unary') {
    return printPrimary(expression, context);
  }
  const { text, precedence } =
    expression.kind === 'binary'
      ? printBinary(expression, context)
      : printUnary(expression, context);
  return precedence < minPrecedence ? `(${text})` : text;
}

/** Prints an expression that follows an operator, where a leading minus needs parentheses too. */
export function printOperand(
  expression: Expression,
  minPrecedence: number,
  context: PrintContext
): string {
  const text = printExpression(expression, context, minPrecedence);
  return text.startsWith('-') ? `(${text})` : text;
}

export function printList(
  expressions: Expression[],
  context: PrintContext,
  separator = ', '
): string {
  return expressions.map(expression => printExpression(expression, context)).join(separator);
}
