import type { Misconception } from '../misconception';
import { listIndexMisreadings, type IndexRule } from './indexMisreadings';

const TRANSPOSED_INDEXES: IndexRule = {
  minIndexCount: 2,
  rewriteIndexes: indexes => [...indexes].reverse(),
  premise: 'the first index picks the column',
  describeAccess: ({ code, indexes: [row, column], value }) =>
    row === column
      ? null
      : `The row comes first: ${code} is in row ${row}, column ${column}, and holds ${value}.`,
};

export const columnFirst: Misconception = {
  id: 'column-first',
  title: 'Row and column mixed up',
  classSummary: 'mixed up the row and the column',
  listMisreadings: (instance, nodes) => listIndexMisreadings(instance, nodes, TRANSPOSED_INDEXES),
};
