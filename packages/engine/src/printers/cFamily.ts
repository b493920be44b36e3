import { getLiteralNumber, getLoopCondition, getLoopUpdate } from '../program/expressions';
import { getElseIf } from '../program/traversal';
import type { FunctionDefinition, Statement, StatementOf, ValueType } from '../program/tree';
import { getVariableType } from '../program/valueTypes';
import type { ListingWriter, WriteContext } from './listingWriter';
import { printExpression } from './printExpression';
import { C_OPERATORS, printReturn, type Syntax } from './syntax';

/** The statements in which C++ and Java differ. */
export interface CFamilyContext extends WriteContext {
  /** Prints a name with its type, such as `int a[]`. */
  printDeclarator: (name: string, type: ValueType) => string;
  printArrayDeclaration: (declaration: StatementOf<'array-declaration'>, width: number) => string[];
  writeInput: (input: StatementOf<'input'>, writer: ListingWriter) => void;
  printOutputLines: (output: StatementOf<'output'>, context: WriteContext) => string[];
}

export const C_FAMILY_SYNTAX = {
  operators: C_OPERATORS,
  assignmentOperator: '=',
  elseIfKeyword: 'else if',
  trueLiteral: 'true',
  falseLiteral: 'false',
  arrayTerm: 'array',
  arrayBrackets: ['{', '}'],
  indexSeparator: '][',
  hasOverloadedDivision: true,
  printLoopRange: (loop, context) => printExpression(getLoopCondition(loop), context),
} satisfies Partial<Syntax>;

export function indentCode(code: string): string {
  return code.replace(/^(?=.)/gm, '  ');
}

export function printDeclaration(
  { name, value }: StatementOf<'declaration'>,
  context: CFamilyContext
): string {
  const declarator = context.printDeclarator(name, getVariableType(name, context.scope));
  return `${declarator} = ${printExpression(value, context)};`;
}

export function printSignature(
  { name, parameters }: FunctionDefinition,
  { scope, printDeclarator }: CFamilyContext
): string {
  const returnType = scope.returnTypes.get(name);
  const declarators = parameters.map(parameter =>
    printDeclarator(parameter.name, getVariableType(parameter.name, scope))
  );
  return `${returnType ? printDeclarator(name, returnType) : `void ${name}`}(${declarators.join(', ')})`;
}

function printAssignment(
  { target, operator, value }: StatementOf<'assignment'>,
  context: WriteContext
): string {
  const targetText = printExpression(target, context);
  if ((operator === '+' || operator === '-') && getLiteralNumber(value) === 1) {
    return `${targetText}${operator}${operator}`;
  }
  const operatorText = operator === null ? '' : C_OPERATORS[operator].text;
  return `${targetText} ${operatorText}= ${printExpression(value, context)}`;
}

function printLoopHeader(loop: StatementOf<'for' | 'while'>, context: WriteContext): string {
  if (loop.kind === 'while') {
    return `while (${printExpression(loop.condition, context)}) {`;
  }
  const initializer = `int ${loop.counter} = ${printExpression(loop.start, context)}`;
  const update = printAssignment(getLoopUpdate(loop), context);
  return `for (${initializer}; ${context.syntax.printLoopRange(loop, context)}; ${update}) {`;
}

function writeBranch(
  branch: StatementOf<'branch'>,
  keyword: string,
  context: CFamilyContext
): void {
  const { writer } = context;
  writer.writeLine(`${keyword} (${printExpression(branch.condition, context)}) {`, branch);
  writeBody(branch.thenBody, context);
  const elseIf = getElseIf(branch);
  if (elseIf !== null) {
    return writeBranch(elseIf, `} ${context.syntax.elseIfKeyword}`, context);
  }
  if (branch.elseBody.length > 0) {
    writer.writeLine('} else {');
    writeBody(branch.elseBody, context);
  }
  writer.writeLine('}');
}

function writeStatement(statement: Statement, context: CFamilyContext): void {
  const { writer } = context;
  switch (statement.kind) {
    case 'declaration':
      return writer.writeLine(printDeclaration(statement, context), statement);
    case 'array-declaration':
      return writer.writeLines(context.printArrayDeclaration(statement, writer.width), statement);
    case 'assignment':
      return writer.writeLine(`${printAssignment(statement, context)};`, statement);
    case 'input':
      return context.writeInput(statement, writer);
    case 'output':
      return writer.writeLines(context.printOutputLines(statement, context), statement);
    case 'branch':
      return writeBranch(statement, 'if', context);
    case 'for':
    case 'while':
      writer.writeLine(printLoopHeader(statement, context), statement);
      writeBody(statement.body, context);
      return writer.writeLine('}');
    case 'break':
    case 'continue':
      return writer.writeLine(`${statement.kind};`, statement);
    case 'return': {
      const value = statement.value === null ? '' : printExpression(statement.value, context);
      return writer.writeLine(`${printReturn(statement, value, context)};`, statement);
    }
    case 'procedure-call':
      return writer.writeLine(`${printExpression(statement.call, context)};`, statement);
    default:
      return statement satisfies never;
  }
}

function writeBody(body: Statement[], context: CFamilyContext): void {
  context.writer.writeIndented(() => body.forEach(statement => writeStatement(statement, context)));
}

export function writeFunction(signature: string, body: Statement[], context: CFamilyContext): void {
  context.writer.startSection();
  context.writer.writeLine(`${signature} {`);
  writeBody(body, context);
  context.writer.writeLine('}');
}

interface MainLayout {
  /** Null for a listing that shows the statements without `main` around them. */
  signature: string | null;
  /** Lines that precede the first statement. */
  prologue: string[];
}

export function writeMain(
  body: Statement[],
  { signature, prologue }: MainLayout,
  context: CFamilyContext
): void {
  const { writer } = context;
  function writeStatements(): void {
    writer.writeLines(prologue);
    body.forEach(statement => writeStatement(statement, context));
  }
  if (signature === null) {
    return writeStatements();
  }
  writer.startSection();
  writer.writeLine(`${signature} {`);
  writer.writeIndented(writeStatements);
  writer.writeLine('}');
}
