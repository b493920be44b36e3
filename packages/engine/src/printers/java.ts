import { listInputNames } from '../program/traversal';
import { MAIN_NAME, type Program, type StatementOf, type ValueType } from '../program/tree';
import { getScope } from '../program/valueTypes';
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
import { HANGING_INDENT, ListingWriter, type Listing, type WriteContext } from './listingWriter';
import { listOutputItems } from './outputItems';
import { printList, printOperand } from './printExpression';
import { PRECEDENCE, printLengthOperand, type PrintContext, type Syntax } from './syntax';

const TYPE_NAMES = { integer: 'int', real: 'double', boolean: 'boolean', string: 'String' };
const MAIN_SIGNATURE = 'public static void main(String[] args)';

function printOutput(output: StatementOf<'output'>, context: PrintContext): string {
  const items = listOutputItems(output);
  // In a concatenation, a sum without parentheses would be concatenated too.
  const argument =
    items.length > 1
      ? items.map(item => printOperand(item, PRECEDENCE.multiplicative, context)).join(' + ')
      : printList(items, context);
  return `System.out.${output.terminator === '\n' ? 'println' : 'print'}(${argument})`;
}

/** Moves a long argument whole to the next line if it fits there. */
function printOutputLines(output: StatementOf<'output'>, context: WriteContext): string[] {
  const { width } = context.writer;
  const text = `${printOutput(output, context)};`;
  const argumentIndex = text.indexOf('(') + 1;
  const argumentLine = HANGING_INDENT + text.slice(argumentIndex);
  return text.length > width && argumentLine.length <= width
    ? [text.slice(0, argumentIndex), argumentLine]
    : breakLine(text, width, HANGING_INDENT);
}

const SYNTAX: Syntax = {
  ...C_FAMILY_SYNTAX,
  builtinPrefix: 'Math.',
  printLength: length => `${printLengthOperand(length)}.length`,
  printOutput,
};

function printDeclarator(name: string, type: ValueType): string {
  const typeName =
    typeof type === 'string' ? TYPE_NAMES[type] : `int${'[]'.repeat(type.shape.length)}`;
  return `${typeName} ${name}`;
}

function printArrayDeclaration(
  { name, shape, cells }: StatementOf<'array-declaration'>,
  width: number
): string[] {
  const prefix = `${printDeclarator(name, { shape })} = `;
  return cells === null
    ? [`${prefix}new int[${shape.join('][')}];`]
    : printInitializer(cells, shape, {
        prefix,
        suffix: ';',
        brackets: SYNTAX.arrayBrackets,
        width,
      });
}

export function printJava(program: Program): Listing {
  const writer = new ListingWriter(2);
  const context: CFamilyContext = {
    syntax: SYNTAX,
    writer,
    scope: getScope(program, MAIN_NAME),
    printDeclarator,
    printArrayDeclaration,
    writeInput: input => writer.writeLine(`int ${input.name} = in.nextInt();`, input),
    printOutputLines,
  };
  program.globals.forEach(global =>
    writer.writeLine(`static ${printDeclaration(global, context)}`, global)
  );
  for (const definition of program.functions) {
    const functionContext = { ...context, scope: getScope(program, definition.name) };
    writeFunction(
      `static ${printSignature(definition, functionContext)}`,
      definition.body,
      functionContext
    );
  }

  const showsMain = program.functions.length > 0 || program.globals.length > 0;
  const readsInput = listInputNames(program).length > 0;
  const prologue = readsInput ? ['Scanner in = new Scanner(System.in);'] : [];
  writeMain(program.main.body, { signature: showsMain ? MAIN_SIGNATURE : null, prologue }, context);

  return writer.createListing(SYNTAX, code => {
    const imports = readsInput ? 'import java.util.Scanner;\n\n' : '';
    const members = showsMain ? code : `${MAIN_SIGNATURE} {\n${indentCode(code)}\n}`;
    return `${imports}public class Main {\n${indentCode(members)}\n}`;
  });
}
