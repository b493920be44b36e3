import type { BinaryOperator, ExpressionOf, StatementOf, TypeScope } from '../program/tree';

export const PRECEDENCE = {
  or: 1,
  and: 2,
  not: 3,
  comparison: 4,
  additive: 5,
  multiplicative: 6,
  unary: 7,
  primary: 8,
} as const;

/** Printed text, with the precedence of its outermost operator. */
export interface Fragment {
  text: string;
  precedence: number;
}

/** How a language spells what fits on one line. Listings, traces and explanations share it. */
export interface Syntax {
  operators: Record<BinaryOperator | '!', Fragment>;
  assignmentOperator: string;
  elseIfKeyword: string;
  trueLiteral: string;
  falseLiteral: string;
  /** What the language's textbooks call an array. */
  arrayTerm: 'array' | 'list';
  /** The brackets of an array initialiser. */
  arrayBrackets: readonly [string, string];
  /** Precedes `abs`, `min` and `max`. */
  builtinPrefix: string;
  /** Whether `min` and `max` take more than two arguments. */
  hasVariadicMinMax?: true;
  /** Separates the two indexes of a matrix element. */
  indexSeparator: string;
  /** Whether `/` between two integers needs a real operand to keep the fraction. */
  hasOverloadedDivision: boolean;
  printLength: (length: ExpressionOf<'length'>, scope: TypeScope) => string;
  /** Prints `len(a) - 1` where the language has a name for it. */
  printLastIndex?: (length: ExpressionOf<'length'>) => string;
  /** Prints the part of the header that sets the bounds: `range(2, 6)`, `i < 6` or `2 to 5`. */
  printLoopRange: (loop: StatementOf<'for'>, context: PrintContext) => string;
  printOutput: (output: StatementOf<'output'>, context: PrintContext) => string;
  /** Defaults to `return value`. `value` is the printed value of `statement`, or empty. */
  printReturn?: (statement: StatementOf<'return'>, value: string, scope: TypeScope) => string;
}

export interface PrintContext {
  syntax: Syntax;
  scope: TypeScope;
}

export const C_OPERATORS: Syntax['operators'] = {
  '||': { text: '||', precedence: PRECEDENCE.or },
  '&&': { text: '&&', precedence: PRECEDENCE.and },
  '==': { text: '==', precedence: PRECEDENCE.comparison },
  '!=': { text: '!=', precedence: PRECEDENCE.comparison },
  '<': { text: '<', precedence: PRECEDENCE.comparison },
  '<=': { text: '<=', precedence: PRECEDENCE.comparison },
  '>': { text: '>', precedence: PRECEDENCE.comparison },
  '>=': { text: '>=', precedence: PRECEDENCE.comparison },
  '+': { text: '+', precedence: PRECEDENCE.additive },
  '-': { text: '-', precedence: PRECEDENCE.additive },
  '*': { text: '*', precedence: PRECEDENCE.multiplicative },
  '/': { text: '/', precedence: PRECEDENCE.multiplicative },
  '//': { text: '/', precedence: PRECEDENCE.multiplicative },
  '%': { text: '%', precedence: PRECEDENCE.multiplicative },
  '!': { text: '!', precedence: PRECEDENCE.unary },
};

/** Returns the array whose length is taken: `a`, or `a[0]` for the columns of a matrix. */
export function printLengthOperand({ name, dimension }: ExpressionOf<'length'>): string {
  return dimension === 0 ? name : `${name}[0]`;
}

export function printReturn(
  statement: StatementOf<'return'>,
  value: string,
  { syntax, scope }: PrintContext
): string {
  return syntax.printReturn?.(statement, value, scope) ?? `return ${value}`.trimEnd();
}
