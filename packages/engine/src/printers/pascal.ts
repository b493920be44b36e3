import { getLiteralNumber } from '../program/expressions';
import { listExpressions, listForwardReferences, listFunctions } from '../program/traversal';
import { MAIN_NAME, type Expression, type FunctionDefinition, type Program } from '../program/tree';
import { getScope } from '../program/valueTypes';
import { ListingWriter, type Listing } from './listingWriter';
import {
  findMatrixTypes,
  writeGlobalDeclarations,
  writeSignature,
  writeVarBlock,
  type PascalContext,
} from './pascalDeclarations';
import { writeBody } from './pascalStatements';
import { createPascalSyntax } from './pascalSyntax';

/** Free Pascal's `integer` has 16 bits in its default mode. */
const MAX_INT16 = 2 ** 15 - 1;

function listConstants({ globals, main }: Program, expressions: Expression[]): number[] {
  const literals = [...expressions, ...globals.map(({ value }) => value)];
  const arrays = main.body.filter(statement => statement.kind === 'array-declaration');
  return literals
    .map(literal => getLiteralNumber(literal) ?? 0)
    .concat(...arrays.map(({ cells }) => cells ?? []));
}

function writeFunction(definition: FunctionDefinition, context: PascalContext): void {
  const { writer } = context;
  const isMain = definition.name === MAIN_NAME;
  writer.startSection();
  if (!isMain) {
    writeSignature(definition, context);
  }
  writeVarBlock(definition, context);
  writer.writeLine('begin');
  writeBody(definition.body, context);
  writer.writeLine(isMain ? 'end.' : 'end;');
}

export function printPascal(program: Program, maxMagnitude: number): Listing {
  const expressions = listExpressions(program);
  const numbers = [maxMagnitude, ...listConstants(program, expressions)];
  const writer = new ListingWriter(2);
  const context: PascalContext = {
    writer,
    syntax: createPascalSyntax(program),
    scope: getScope(program, MAIN_NAME),
    integerType: numbers.some(value => Math.abs(value) > MAX_INT16) ? 'longint' : 'integer',
    matrixTypes: findMatrixTypes(program),
  };
  writeGlobalDeclarations(program, context);
  for (const definition of listForwardReferences(program)) {
    writeSignature(definition, { ...context, scope: getScope(program, definition.name) });
    writer.writeIndented(() => writer.writeLine('forward;'));
  }
  for (const definition of listFunctions(program)) {
    writeFunction(definition, { ...context, scope: getScope(program, definition.name) });
  }
  const usesMathUnit = expressions.some(
    expression => expression.kind === 'builtin' && expression.name !== 'abs'
  );
  return writer.createListing(context.syntax, code =>
    usesMathUnit ? `uses math;\n\n${code}` : code
  );
}
