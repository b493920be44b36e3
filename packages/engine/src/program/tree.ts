type ScalarType = 'integer' | 'real' | 'boolean' | 'string';
export type Scalar = number | boolean | string;

/** `/` is real division and `//` is integer division. */
export const ARITHMETIC_OPERATORS = ['+', '-', '*', '/', '//', '%'] as const;
const COMPARISON_OPERATORS = ['<', '<=', '>', '>=', '==', '!='] as const;
export const BINARY_OPERATORS = [
  ...ARITHMETIC_OPERATORS,
  ...COMPARISON_OPERATORS,
  '&&',
  '||',
] as const;

export type ArithmeticOperator = (typeof ARITHMETIC_OPERATORS)[number];
export type BinaryOperator = (typeof BINARY_OPERATORS)[number];

/** Expressions are immutable: equal source strings share one parsed tree. */
export type Expression =
  | { kind: 'literal'; type: ScalarType; value: Scalar }
  | { kind: 'variable'; name: string }
  | { kind: 'element'; name: string; indexes: Expression[] }
  /** Dimension 0 is `len(a)` and dimension 1 is `len(a[0])`. */
  | { kind: 'length'; name: string; dimension: 0 | 1 }
  | { kind: 'unary'; operator: '-' | '!'; operand: Expression }
  | { kind: 'binary'; operator: BinaryOperator; left: Expression; right: Expression }
  | { kind: 'builtin'; name: 'abs' | 'min' | 'max'; args: Expression[] }
  | { kind: 'call'; name: string; args: Expression[] };

export type ExpressionOf<Kind extends Expression['kind']> = Extract<Expression, { kind: Kind }>;

/** A statement is identified by reference, so one object appears once in a program. */
export type Statement = (
  | { kind: 'declaration'; name: string; value: Expression }
  /** `cells` is in row-major order, or null when the program fills the array itself. */
  | { kind: 'array-declaration'; name: string; shape: number[]; cells: number[] | null }
  /** `operator` is that of a compound assignment, or null for a plain one. */
  | {
      kind: 'assignment';
      target: ExpressionOf<'variable' | 'element'>;
      operator: ArithmeticOperator | null;
      value: Expression;
    }
  | { kind: 'input'; name: string }
  /** Prints `values` separated by spaces, then `terminator`. */
  | { kind: 'output'; values: Expression[]; terminator: '\n' | ' ' | '' }
  /** An `elseBody` that holds only a branch is an else-if. */
  | { kind: 'branch'; condition: Expression; thenBody: Statement[]; elseBody: Statement[] }
  | {
      kind: 'for';
      counter: string;
      start: Expression;
      bound: Expression;
      isInclusive: boolean;
      step: number;
      body: Statement[];
    }
  | { kind: 'while'; condition: Expression; body: Statement[] }
  | { kind: 'break' }
  | { kind: 'continue' }
  | { kind: 'return'; value: Expression | null }
  | { kind: 'procedure-call'; call: ExpressionOf<'call'> }
) & {
  /** Marks the subject of an `execution-count` question. */
  isCounted?: true;
};

export type StatementOf<Kind extends Statement['kind']> = Extract<Statement, { kind: Kind }>;

export interface Parameter {
  name: string;
  /** Whether Pascal declares this array parameter with `var`. */
  isVar: boolean;
}

export interface FunctionDefinition {
  kind: 'function';
  name: string;
  parameters: Parameter[];
  body: Statement[];
}

/** What a template's `buildProgram` lists. */
export type ProgramItem =
  Statement | FunctionDefinition | { kind: 'global'; declaration: StatementOf<'declaration'> };

export const MAIN_NAME = 'main';

export interface ProgramTree {
  globals: StatementOf<'declaration'>[];
  functions: FunctionDefinition[];
  /** The top-level statements, as a function named MAIN_NAME without parameters. */
  main: FunctionDefinition;
}

/** Arrays and matrices hold integers and have a fixed shape. */
export type ValueType = ScalarType | { shape: number[] };

/** The types that one function sees. */
export interface TypeScope {
  functionName: string;
  /** Parameters and locals, in order of declaration. */
  variables: Map<string, ValueType>;
  globals: Map<string, ValueType>;
  /** By function name. A procedure has no entry. */
  returnTypes: Map<string, ValueType>;
}

export interface Program extends ProgramTree {
  /** By function name. */
  scopes: Map<string, TypeScope>;
}
