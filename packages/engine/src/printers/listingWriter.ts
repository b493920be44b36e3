import { ProgramError } from '../program/programError';
import type { Statement } from '../program/tree';
import type { LineRange } from '../trace/trace';
import { breakLine, PREFERRED_COLUMN_COUNT } from './lineBreaking';
import type { PrintContext, Syntax } from './syntax';

export interface Listing {
  code: string;
  runnableSource: string;
  /** The lines of `code` that hold each statement; for a branch or a loop, its header. */
  statementLines: ReadonlyMap<Statement, LineRange>;
  syntax: Syntax;
}

export interface WriteContext extends PrintContext {
  writer: ListingWriter;
}

export const HANGING_INDENT = '    ';

export function getStatementLines({ statementLines }: Listing, statement: Statement): LineRange {
  const lines = statementLines.get(statement);
  if (lines === undefined) {
    throw new ProgramError(`the ${statement.kind} statement is not part of the listing`);
  }
  return lines;
}

/** Collects indented lines, and records which of them each statement occupies. */
export class ListingWriter {
  private readonly lines: string[] = [];
  private readonly statementLines = new Map<Statement, LineRange>();
  private readonly indentUnit: string;
  private indent = '';

  constructor(indentWidth: number) {
    this.indentUnit = ' '.repeat(indentWidth);
  }

  /** The columns that remain at the current indent. */
  get width(): number {
    return PREFERRED_COLUMN_COUNT - this.indent.length;
  }

  /** Writes `text`, broken into several lines if it exceeds `width`. */
  writeLine(text: string, statement?: Statement): void {
    this.writeLines(breakLine(text, this.width, HANGING_INDENT), statement);
  }

  writeLines(lines: string[], statement?: Statement): void {
    const first = this.lines.length + 1;
    lines.forEach(line => this.lines.push(this.indent + line));
    if (statement !== undefined) {
      this.recordStatement(statement, first);
    }
  }

  /** Writes one line that holds all of `statements`. */
  writeSharedLine(text: string, statements: Statement[]): void {
    this.writeLines([text]);
    statements.forEach(statement => this.recordStatement(statement, this.lines.length));
  }

  private recordStatement(statement: Statement, first: number): void {
    if (this.statementLines.has(statement)) {
      throw new ProgramError(
        `one ${statement.kind} statement is used twice; call its builder again`
      );
    }
    this.statementLines.set(statement, { first, last: this.lines.length });
  }

  /** Writes a blank line, unless the listing is empty or already ends with one. */
  startSection(): void {
    if (this.lines[this.lines.length - 1]) {
      this.lines.push('');
    }
  }

  writeIndented(writeBody: () => void): void {
    const outerIndent = this.indent;
    this.indent += this.indentUnit;
    writeBody();
    this.indent = outerIndent;
  }

  createListing(syntax: Syntax, createRunnableSource: (code: string) => string): Listing {
    const code = this.lines.join('\n');
    const runnableSource = `${createRunnableSource(code)}\n`;
    return { code, runnableSource, statementLines: this.statementLines, syntax };
  }
}
