export interface InputTable {
  /** The names of the variables that the program reads. */
  columns: string[];
  /** One row per run. */
  rows: string[][];
}

export interface QuestionText {
  prompt: string;
  /** Says how to write the answer; null where that is obvious. */
  answerHint: string | null;
  inputTable: InputTable | null;
}

const INPUT_LINE_PATTERN = /^Inputs \((.+?)\): (.+)$/;

function formatInputLine({ columns, rows }: InputTable): string {
  const runs = rows.map(row => (row.length > 1 ? `(${row.join(', ')})` : row.join('')));
  return `Inputs (${columns.join(', ')}): ${runs.join('; ')}`;
}

function parseInputLine(line: string): InputTable | null {
  const [, columns, runs] = INPUT_LINE_PATTERN.exec(line) ?? [];
  if (columns === undefined || runs === undefined) {
    return null;
  }
  return {
    columns: columns.split(', '),
    rows: runs.split('; ').map(run => run.replace(/[()]/g, '').split(', ')),
  };
}

/** Returns up to three lines: the prompt, the inputs and the answer hint. Tasks store this text. */
export function formatQuestion({ prompt, answerHint, inputTable }: QuestionText): string {
  const inputLine = inputTable && formatInputLine(inputTable);
  return [prompt, inputLine, answerHint].filter(line => line !== null).join('\n');
}

/** The inverse of `formatQuestion`. */
export function parseQuestion(question: string): QuestionText {
  const [prompt = '', ...otherLines] = question.split('\n');
  const inputTable = parseInputLine(otherLines[0] ?? '');
  const hintLines = inputTable === null ? otherLines : otherLines.slice(1);
  return { prompt, answerHint: hintLines.join('\n') || null, inputTable };
}
