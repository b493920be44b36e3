import { getAssignedExpression } from '../program/expressions';
import { getBlocks, getElseIf } from '../program/traversal';
import type { Statement, StatementOf } from '../program/tree';
import type { WriteContext } from './listingWriter';
import { printExpression } from './printExpression';
import { printReturn } from './syntax';

type SimpleStatement = Exclude<
  Statement,
  { kind: 'branch' | 'for' | 'while' | 'array-declaration' }
>;

function printSimpleStatement(statement: SimpleStatement, context: WriteContext): string {
  switch (statement.kind) {
    case 'declaration':
      return `${statement.name} := ${printExpression(statement.value, context)}`;
    case 'assignment': {
      const value = printExpression(getAssignedExpression(statement), context);
      return `${printExpression(statement.target, context)} := ${value}`;
    }
    case 'input':
      return `readln(${statement.name})`;
    case 'output':
      return context.syntax.printOutput(statement, context);
    case 'break':
    case 'continue':
      return statement.kind;
    case 'return': {
      const value = statement.value === null ? '' : printExpression(statement.value, context);
      return printReturn(statement, value, context);
    }
    case 'procedure-call':
      return printExpression(statement.call, context);
  }
}

/** Puts `begin` on a line of its own where that saves breaking `header`. */
function writeHeader(
  header: string,
  opensBlock: boolean,
  statement: Statement,
  { writer }: WriteContext
): void {
  const line = opensBlock ? `${header} begin` : header;
  if (header.length <= writer.width && line.length > writer.width) {
    writer.writeLine(header, statement);
    writer.writeLine('begin');
  } else {
    writer.writeLine(line, statement);
  }
}

function writeBranch(branch: StatementOf<'branch'>, keyword: string, context: WriteContext): void {
  const { condition, thenBody, elseBody } = branch;
  const hasElse = elseBody.length > 0;
  // Without a block, the else would attach to an if that is nested in thenBody.
  const opensBlock = thenBody.length > 1 || (hasElse && thenBody.flatMap(getBlocks).length > 0);
  writeHeader(
    `${keyword} ${printExpression(condition, context)} then`,
    opensBlock,
    branch,
    context
  );
  if (!hasElse) {
    return writeClosedBody(thenBody, context);
  }
  writeBody(thenBody, context, opensBlock ? ';' : '');
  if (opensBlock) {
    context.writer.writeLine('end');
  }
  const elseIf = getElseIf(branch);
  if (elseIf !== null) {
    return writeBranch(elseIf, context.syntax.elseIfKeyword, context);
  }
  context.writer.writeLine(elseBody.length > 1 ? 'else begin' : 'else');
  writeClosedBody(elseBody, context);
}

function writeLoop(loop: StatementOf<'for' | 'while'>, context: WriteContext): void {
  const header =
    loop.kind === 'for'
      ? `for ${loop.counter} := ${context.syntax.printLoopRange(loop, context)} do`
      : `while ${printExpression(loop.condition, context)} do`;
  writeHeader(header, loop.body.length > 1, loop, context);
  writeClosedBody(loop.body, context);
}

function writeStatement(statement: Statement, terminator: string, context: WriteContext): void {
  switch (statement.kind) {
    case 'array-declaration':
      // The var block holds it.
      return;
    case 'branch':
      return writeBranch(statement, 'if', context);
    case 'for':
    case 'while':
      return writeLoop(statement, context);
    default:
      return context.writer.writeLine(
        printSimpleStatement(statement, context) + terminator,
        statement
      );
  }
}

/** Writes `body`, and the `end` of a body of several statements. */
function writeClosedBody(body: Statement[], context: WriteContext): void {
  writeBody(body, context);
  if (body.length > 1) {
    context.writer.writeLine('end;');
  }
}

export function writeBody(body: Statement[], context: WriteContext, terminator = ';'): void {
  context.writer.writeIndented(() =>
    body.forEach(statement => writeStatement(statement, terminator, context))
  );
}
