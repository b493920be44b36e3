import { flattenBlock } from '../program/traversal';
import type { FunctionDefinition, Program, StatementOf, ValueType } from '../program/tree';
import { getScope, getShape, getVariableType } from '../program/valueTypes';
import { printInitializer } from './lineBreaking';
import { HANGING_INDENT, type WriteContext } from './listingWriter';
import { printExpression } from './printExpression';

export interface PascalContext extends WriteContext {
  integerType: 'integer' | 'longint';
  /** Type names by `shape.join()`. A matrix parameter needs a named type. */
  matrixTypes: Map<string, { name: string; shape: number[] }>;
}

export function findMatrixTypes(program: Program): PascalContext['matrixTypes'] {
  const matrixTypes: PascalContext['matrixTypes'] = new Map();
  const types = program.functions.flatMap(({ name }) => [
    ...getScope(program, name).variables.values(),
  ]);
  for (const shape of types.map(getShape)) {
    if (shape.length === 2 && !matrixTypes.has(shape.join())) {
      const suffix = matrixTypes.size === 0 ? '' : matrixTypes.size + 1;
      matrixTypes.set(shape.join(), { name: `TMatrix${suffix}`, shape });
    }
  }
  return matrixTypes;
}

function printArrayType(shape: number[], { integerType }: PascalContext): string {
  return `array[${shape.map(length => `0..${length - 1}`).join(', ')}] of ${integerType}`;
}

function printType(type: ValueType, context: PascalContext): string {
  if (typeof type === 'string') {
    return type === 'integer' ? context.integerType : type;
  }
  return context.matrixTypes.get(type.shape.join())?.name ?? printArrayType(type.shape, context);
}

/** Merges adjacent parameters of one type: `a, b: integer; x: real`. */
function printParameters({ parameters }: FunctionDefinition, context: PascalContext): string {
  const groups: { prefix: string; names: string[]; typeName: string }[] = [];
  for (const { name, isVar } of parameters) {
    const type = getVariableType(name, context.scope);
    const prefix = isVar ? 'var ' : '';
    const typeName =
      getShape(type).length === 1 ? `array of ${context.integerType}` : printType(type, context);
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.typeName === typeName && lastGroup.prefix === prefix) {
      lastGroup.names.push(name);
    } else {
      groups.push({ prefix, names: [name], typeName });
    }
  }
  return groups
    .map(({ prefix, names, typeName }) => `${prefix}${names.join(', ')}: ${typeName}`)
    .join('; ');
}

export function writeSignature(definition: FunctionDefinition, context: PascalContext): void {
  const { writer, scope } = context;
  const returnType = scope.returnTypes.get(definition.name);
  const heading = `${definition.name}(${printParameters(definition, context)})`;
  if (returnType === undefined) {
    return writer.writeLine(`procedure ${heading};`);
  }
  const head = `function ${heading}:`;
  const tail = `${printType(returnType, context)};`;
  // With several parameter groups, writeLine breaks between two of them instead.
  const overflowsByTail = head.length <= writer.width && `${head} ${tail}`.length > writer.width;
  if (overflowsByTail && !head.includes(';')) {
    return writer.writeLines([head, HANGING_INDENT + tail]);
  }
  writer.writeLine(`${head} ${tail}`);
}

function writeArrayDeclaration(
  declaration: StatementOf<'array-declaration'>,
  context: PascalContext
): void {
  const { name, shape, cells } = declaration;
  const { writer, syntax } = context;
  const head = `${name}: ${printType({ shape }, context)}`;
  if (cells === null) {
    return writer.writeLines([`${head};`], declaration);
  }
  const singleLine = `${head} = (${cells.join(', ')});`;
  if (shape.length === 1 && singleLine.length <= writer.width) {
    return writer.writeLines([singleLine], declaration);
  }
  const layout = { prefix: '  ', suffix: ';', brackets: syntax.arrayBrackets, width: writer.width };
  writer.writeLines([`${head} =`, ...printInitializer(cells, shape, layout)], declaration);
}

/** Returns one line per type of the scalar locals, loop counters first: `i, s: integer;`. */
function printScalarGroups(
  { parameters, body }: FunctionDefinition,
  context: PascalContext
): string[] {
  const counters = flattenBlock(body)
    .filter(statement => statement.kind === 'for')
    .map(({ counter }) => counter);
  const namesByType = new Map<ValueType, string[]>();
  new Set([...counters.sort(), ...context.scope.variables.keys()]).forEach(name => {
    const type = getVariableType(name, context.scope);
    if (typeof type === 'string' && !parameters.some(parameter => parameter.name === name)) {
      namesByType.set(type, [...(namesByType.get(type) ?? []), name]);
    }
  });
  return [...namesByType].map(
    ([type, names]) => `${names.join(', ')}: ${printType(type, context)};`
  );
}

export function writeVarBlock(definition: FunctionDefinition, context: PascalContext): void {
  const { writer } = context;
  const arrays = definition.body.filter(statement => statement.kind === 'array-declaration');
  const scalarGroups = printScalarGroups(definition, context);
  if (arrays.length === 0 && scalarGroups.length <= 1) {
    return scalarGroups.forEach(group => writer.writeLine(`var ${group}`));
  }
  writer.writeLine('var');
  writer.writeIndented(() => {
    arrays.forEach(array => writeArrayDeclaration(array, context));
    scalarGroups.forEach(group => writer.writeLine(group));
  });
}

/** Writes what precedes the functions: the matrix types and the globals. */
export function writeGlobalDeclarations({ globals }: Program, context: PascalContext): void {
  const { writer, scope, matrixTypes } = context;
  matrixTypes.forEach(({ name, shape }) =>
    writer.writeLines([`type ${name} = ${printArrayType(shape, context)};`])
  );
  for (const global of globals) {
    const type = printType(getVariableType(global.name, scope), context);
    writer.writeLine(
      `var ${global.name}: ${type} = ${printExpression(global.value, context)};`,
      global
    );
  }
}
