import type { GeneratedTask } from '@dry-run/engine';

/**
 * Returns the index of the line of `runnableSource` at which the lines of `code` start, all with
 * the same extra indent, or -1.
 */
export function findListingOffset({
  code,
  runnableSource,
}: Pick<GeneratedTask, 'code' | 'runnableSource'>): number {
  const codeLines = code.split('\n');
  const sourceLines = runnableSource.split('\n');
  return sourceLines.findIndex((firstLine, offset) => {
    const indent = firstLine.replace(/\S.*/, '');
    return codeLines.every(
      (line, index) => sourceLines[offset + index] === (indent + line).trimEnd()
    );
  });
}
