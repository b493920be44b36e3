import { addOffset, createInteger, getLiteralNumber } from '../program/expressions';
import { flattenBlock, getElseIf } from '../program/traversal';
import {
  MAIN_NAME,
  type Expression,
  type FunctionDefinition,
  type Program,
  type Statement,
  type StatementOf,
} from '../program/tree';
import { getScope } from '../program/valueTypes';
import { breakLine, printInitializer } from './lineBreaking';
import { HANGING_INDENT, ListingWriter, type Listing, type WriteContext } from './listingWriter';
import { printExpression, printList } from './printExpression';
import { C_OPERATORS, PRECEDENCE, printLengthOperand, type Syntax } from './syntax';

function listRangeArguments({ start, bound, isInclusive, step }: StatementOf<'for'>): Expression[] {
  const stop = isInclusive ? addOffset(bound, Math.sign(step)) : bound;
  if (step !== 1) {
    return [start, stop, createInteger(step)];
  }
  return getLiteralNumber(start) === 0 ? [stop] : [start, stop];
}

const SYNTAX: Syntax = {
  operators: {
    ...C_OPERATORS,
    '||': { text: 'or', precedence: PRECEDENCE.or },
    '&&': { text: 'and', precedence: PRECEDENCE.and },
    '!': { text: 'not ', precedence: PRECEDENCE.not },
    '//': { text: '//', precedence: PRECEDENCE.multiplicative },
  },
  assignmentOperator: '=',
  elseIfKeyword: 'elif',
  trueLiteral: 'True',
  falseLiteral: 'False',
  arrayTerm: 'list',
  arrayBrackets: ['[', ']'],
  builtinPrefix: '',
  hasVariadicMinMax: true,
  indexSeparator: '][',
  hasOverloadedDivision: false,
  printLength: length => `len(${printLengthOperand(length)})`,
  printLoopRange: (loop, context) => `range(${printList(listRangeArguments(loop), context)})`,
  printOutput: ({ values, terminator }, context) =>
    `print(${printList(values, context)}${terminator === '\n' ? '' : `, end="${terminator}"`})`,
};

/** Writes `prefix` and `value`. Python continues a line only inside brackets. */
function writeWithValue(
  statement: Statement,
  prefix: string,
  value: Expression,
  context: WriteContext
): void {
  const { writer } = context;
  const isHeader = statement.kind === 'branch' || statement.kind === 'while';
  const printLine = (minPrecedence: number): string =>
    `${prefix} ${printExpression(value, context, minPrecedence)}${isHeader ? ':' : ''}`;
  const line = printLine(0);
  if (line.length <= writer.width) {
    return writer.writeLines([line], statement);
  }
  const hangingIndent = HANGING_INDENT.repeat(isHeader ? 2 : 1);
  const lines = breakLine(printLine(PRECEDENCE.primary), writer.width, hangingIndent);
  writer.writeLines(lines.length > 1 ? lines : [line], statement);
}

function printArrayDeclaration(
  { name, shape, cells }: StatementOf<'array-declaration'>,
  width: number
): string[] {
  const prefix = `${name} = `;
  if (cells !== null) {
    return printInitializer(cells, shape, {
      prefix,
      suffix: '',
      brackets: SYNTAX.arrayBrackets,
      width,
    });
  }
  const [length, columnCount] = shape;
  return columnCount === undefined
    ? [`${prefix}[0] * ${length}`]
    : [`${prefix}[[0] * ${columnCount} for _ in range(${length})]`];
}

function writeBranch(branch: StatementOf<'branch'>, keyword: string, context: WriteContext): void {
  writeWithValue(branch, keyword, branch.condition, context);
  writeBody(branch.thenBody, context);
  const elseIf = getElseIf(branch);
  if (elseIf !== null) {
    writeBranch(elseIf, SYNTAX.elseIfKeyword, context);
  } else if (branch.elseBody.length > 0) {
    context.writer.writeLine('else:');
    writeBody(branch.elseBody, context);
  }
}

function writeStatement(statement: Statement, context: WriteContext): void {
  const { writer } = context;
  switch (statement.kind) {
    case 'declaration':
      return writeWithValue(statement, `${statement.name} =`, statement.value, context);
    case 'array-declaration':
      return writer.writeLines(printArrayDeclaration(statement, writer.width), statement);
    case 'assignment': {
      const prefix = `${printExpression(statement.target, context)} ${statement.operator ?? ''}=`;
      return writeWithValue(statement, prefix, statement.value, context);
    }
    case 'input':
      return writer.writeLine(`${statement.name} = int(input())`, statement);
    case 'output':
      return writer.writeLine(SYNTAX.printOutput(statement, context), statement);
    case 'branch':
      return writeBranch(statement, 'if', context);
    case 'for':
      writer.writeLine(
        `for ${statement.counter} in ${SYNTAX.printLoopRange(statement, context)}:`,
        statement
      );
      return writeBody(statement.body, context);
    case 'while':
      writeWithValue(statement, 'while', statement.condition, context);
      return writeBody(statement.body, context);
    case 'break':
    case 'continue':
      return writer.writeLine(statement.kind, statement);
    case 'return':
      return statement.value === null
        ? writer.writeLine('return', statement)
        : writeWithValue(statement, 'return', statement.value, context);
    case 'procedure-call':
      return writer.writeLine(printExpression(statement.call, context), statement);
    default:
      return statement satisfies never;
  }
}

function writeBody(body: Statement[], context: WriteContext): void {
  context.writer.writeIndented(() => body.forEach(statement => writeStatement(statement, context)));
}

function writeFunction(
  { name, parameters, body }: FunctionDefinition,
  context: WriteContext
): void {
  const { writer, scope } = context;
  writer.writeLine(`def ${name}(${parameters.map(parameter => parameter.name).join(', ')}):`);
  const assignedGlobals = flattenBlock(body)
    .filter(statement => statement.kind === 'assignment')
    .map(({ target }) => target.name)
    .filter(targetName => !scope.variables.has(targetName));
  if (assignedGlobals.length > 0) {
    writer.writeIndented(() =>
      writer.writeLines([`global ${[...new Set(assignedGlobals)].join(', ')}`])
    );
  }
  writeBody(body, context);
}

export function printPython(program: Program): Listing {
  const writer = new ListingWriter(4);
  const context = { writer, syntax: SYNTAX, scope: getScope(program, MAIN_NAME) };
  program.globals.forEach(declaration => writeStatement(declaration, context));
  for (const definition of program.functions) {
    writer.startSection();
    writeFunction(definition, { ...context, scope: getScope(program, definition.name) });
  }
  writer.startSection();
  program.main.body.forEach(statement => writeStatement(statement, context));
  return writer.createListing(SYNTAX, code => code);
}
