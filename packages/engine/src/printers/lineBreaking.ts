import { splitRows } from '../evaluator/values';

/** Printers break a longer line where they can. */
export const PREFERRED_COLUMN_COUNT = 44;

/** A break before this column would leave a stub such as `cout` on a line of its own. */
const MIN_BREAK_INDEX = 8;

/** Tests for a space to break at, best first, given the text on each side of it. */
const BREAK_RULES: ((before: string, after: string) => boolean)[] = [
  before => before.endsWith(';') || before.endsWith("' ',"),
  before => before.endsWith(','),
  before => /( or|\|\|)$/.test(before),
  before => /( and|&&)$/.test(before),
  (before, after) => after.startsWith('<<') && before.endsWith('" "'),
  (_before, after) => after.startsWith('<<'),
  before => before.endsWith('" " +'),
  before => / ([<>]=?|[=!]=|<>)$/.test(before),
  before => / [+-]$/.test(before),
];

/** Returns the index of the last space within `width` at the outermost, loosest operator. */
function findBreakIndex(text: string, width: number): number | null {
  let bestIndex: number | null = null;
  let bestCost = Infinity;
  let depth = 0;
  let isInString = false;
  for (let index = 0; index <= width; index += 1) {
    const character = text.charAt(index);
    if (character === '"' || character === "'") {
      isInString = !isInString;
    } else if (character === '(' || character === '[') {
      depth += 1;
    } else if (character === ')' || character === ']') {
      depth -= 1;
    } else if (character === ' ' && !isInString && index >= MIN_BREAK_INDEX) {
      const before = text.slice(0, index);
      const after = text.slice(index + 1);
      const rank = BREAK_RULES.findIndex(allowsBreak => allowsBreak(before, after));
      const cost = depth * BREAK_RULES.length + rank;
      if (rank >= 0 && cost <= bestCost) {
        bestIndex = index;
        bestCost = cost;
      }
    }
  }
  return bestIndex;
}

/** Breaks `text` into lines of at most `width`; all but the first start with `hangingIndent`. */
export function breakLine(text: string, width: number, hangingIndent: string): string[] {
  const index = text.length > width ? findBreakIndex(text, width) : null;
  if (index === null) {
    return [text];
  }
  const laterLines = breakLine(text.slice(index + 1), width - hangingIndent.length, '');
  return [text.slice(0, index), ...laterLines.map(line => hangingIndent + line)];
}

interface InitializerLayout {
  prefix: string;
  suffix: string;
  brackets: readonly [string, string];
  width: number;
}

function alignRows(
  rows: string[],
  { prefix, suffix, brackets: [open, close] }: InitializerLayout
): string[] {
  const separator = `,\n${' '.repeat(prefix.length + open.length)}`;
  return `${prefix}${open}${rows.join(separator)}${close}${suffix}`.split('\n');
}

/** Prints a matrix with one row per line, and an array on as few equal lines as fit. */
export function printInitializer(
  cells: number[],
  shape: number[],
  layout: InitializerLayout
): string[] {
  const [open, close] = layout.brackets;
  if (shape.length > 1) {
    const rows = splitRows(cells, shape[1]).map(row => `${open}${row.join(', ')}${close}`);
    return alignRows(rows, layout);
  }
  for (let lineCount = 1; ; lineCount += 1) {
    const rows = splitRows(cells, Math.ceil(cells.length / lineCount)).map(row => row.join(', '));
    const lines = alignRows(rows, layout);
    if (lineCount >= cells.length || lines.every(line => line.length <= layout.width)) {
      return lines;
    }
  }
}
