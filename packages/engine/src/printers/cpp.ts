import {
  listExpressions,
  flattenBlock,
  flattenExpressions,
  getRootExpressions,
  listForwardReferences,
  listFunctions,
  listInputNames,
  listStatements,
} from '../program/traversal';
import {
  MAIN_NAME,
  type Program,
  type Statement,
  type StatementOf,
  type ValueType,
} from '../program/tree';
import { getLength, getScope, getShape } from '../program/valueTypes';
import {
  C_FAMILY_SYNTAX,
  indentCode,
  printDeclaration,
  printSignature,
  writeFunction,
  writeMain,
  type CFamilyContext,
} from './cFamily';
import { breakLine, printInitializer } from './lineBreaking';
import { ListingWriter, type Listing } from './listingWriter';
import { listOutputItems } from './outputItems';
import { printExpression } from './printExpression';
import { PRECEDENCE, type PrintContext, type Syntax } from './syntax';

const TYPE_NAMES = { integer: 'int', real: 'double', boolean: 'bool', string: 'string' };
const MAIN_SIGNATURE = 'int main()';
const LENGTH_CONSTANT_NAMES = ['N', 'M', 'K', 'L'];
/** Aligns a continued `<<` with the first one. */
const STREAM_INDENT = ' '.repeat('cout '.length);

/** A C++ array has no length member, so each length that the program uses gets a constant. */
function listUsedLengths(program: Program): number[] {
  const declaredLengths = [...getScope(program, MAIN_NAME).variables.values()].flatMap(getShape);
  if (declaredLengths.length === 0) {
    return [];
  }
  const lengths = listFunctions(program).flatMap(({ name, body }) =>
    flattenExpressions(flattenBlock(body).flatMap(getRootExpressions))
      .filter(expression => expression.kind === 'length')
      .map(expression => getLength(expression, getScope(program, name)))
  );
  return [...new Set(declaredLengths)]
    .filter(length => lengths.includes(length))
    .slice(0, LENGTH_CONSTANT_NAMES.length);
}

function printSize(length: number, usedLengths: number[]): string {
  return LENGTH_CONSTANT_NAMES[usedLengths.indexOf(length)] ?? String(length);
}

function printDimensions(shape: number[], usedLengths: number[]): string {
  return shape.map(length => `[${printSize(length, usedLengths)}]`).join('');
}

function printDeclarator(name: string, type: ValueType, usedLengths: number[]): string {
  return typeof type === 'string'
    ? `${TYPE_NAMES[type]} ${name}`
    : `int ${name}[]${printDimensions(type.shape.slice(1), usedLengths)}`;
}

function printArrayDeclaration(
  { name, shape, cells }: StatementOf<'array-declaration'>,
  width: number,
  usedLengths: number[]
): string[] {
  const prefix = `int ${name}${printDimensions(shape, usedLengths)} = `;
  const brackets = C_FAMILY_SYNTAX.arrayBrackets;
  return cells === null
    ? [`${prefix}{};`]
    : printInitializer(cells, shape, { prefix, suffix: ';', brackets, width });
}

/** Prints `output` without the `endl` that follows its values. */
function printOutput(output: StatementOf<'output'>, context: PrintContext): string {
  const items = listOutputItems(output).map(item =>
    printExpression(item, context, PRECEDENCE.additive)
  );
  return `cout << ${items.join(' << ') || 'endl'}`;
}

/** Only a program that prints once, in its last statement, leaves out `endl`. */
export function isEndlOmitted(output: StatementOf<'output'>, program: Program): boolean {
  const isLastStatement = output === program.main.body[program.main.body.length - 1];
  return output.terminator === '\n' && isLastStatement && countOutputs(program) === 1;
}

function needsEndl(output: StatementOf<'output'>, program: Program): boolean {
  return output.terminator === '\n' && output.values.length > 0 && !isEndlOmitted(output, program);
}

function countOutputs(program: Program): number {
  return listStatements(program).filter(({ kind }) => kind === 'output').length;
}

/** Consecutive inputs of `body` share one `cin`, which the first of them writes. */
function writeInput(input: StatementOf<'input'>, body: Statement[], writer: ListingWriter): void {
  const index = body.indexOf(input);
  if (body[index - 1]?.kind === 'input') {
    return;
  }
  const inputs: StatementOf<'input'>[] = [];
  for (const statement of body.slice(index)) {
    if (statement.kind !== 'input') {
      break;
    }
    inputs.push(statement);
  }
  writer.writeSharedLine(`cin >> ${inputs.map(({ name }) => name).join(' >> ')};`, inputs);
}

function createContext(program: Program, usedLengths: number[]): CFamilyContext {
  const syntax: Syntax = {
    builtinPrefix: '',
    printLength: (length, scope) => printSize(getLength(length, scope), usedLengths),
    printOutput,
    ...C_FAMILY_SYNTAX,
  };
  return {
    syntax,
    writer: new ListingWriter(2),
    scope: getScope(program, MAIN_NAME),
    printDeclarator: (name, type) => printDeclarator(name, type, usedLengths),
    printArrayDeclaration: (declaration, width) =>
      printArrayDeclaration(declaration, width, usedLengths),
    writeInput: (input, writer) => writeInput(input, program.main.body, writer),
    printOutputLines: (output, context) => {
      const suffix = needsEndl(output, program) ? ' << endl;' : ';';
      const text = printOutput(output, context) + suffix;
      return breakLine(text, context.writer.width, STREAM_INDENT);
    },
  };
}

function printIncludes(program: Program): string {
  const usesBuiltins = listExpressions(program).some(({ kind }) => kind === 'builtin');
  const headers = usesBuiltins ? ['algorithm', 'cmath', 'iostream'] : ['iostream'];
  return `${headers.map(header => `#include <${header}>\n`).join('')}using namespace std;`;
}

function writeFunctions(program: Program, context: CFamilyContext): void {
  const getContext = (name: string): CFamilyContext => ({
    ...context,
    scope: getScope(program, name),
  });
  for (const definition of listForwardReferences(program)) {
    context.writer.writeLine(`${printSignature(definition, getContext(definition.name))};`);
  }
  for (const definition of program.functions) {
    const functionContext = getContext(definition.name);
    writeFunction(printSignature(definition, functionContext), definition.body, functionContext);
  }
}

export function printCpp(program: Program): Listing {
  const usedLengths = listUsedLengths(program);
  const context = createContext(program, usedLengths);
  const { writer, syntax } = context;
  usedLengths.forEach(length =>
    writer.writeLine(`const int ${printSize(length, usedLengths)} = ${length};`)
  );
  program.globals.forEach(global => writer.writeLine(printDeclaration(global, context), global));
  writeFunctions(program, context);

  const showsMain = program.functions.length > 0;
  const inputNames = listInputNames(program);
  const prologue = inputNames.length > 0 ? [`int ${inputNames.join(', ')};`] : [];
  writeMain(program.main.body, { signature: showsMain ? MAIN_SIGNATURE : null, prologue }, context);

  return writer.createListing(syntax, code => {
    const definitions = showsMain ? code : `${MAIN_SIGNATURE} {\n${indentCode(code)}\n}`;
    return `${printIncludes(program)}\n\n${definitions}`;
  });
}
