import type { TaskTemplate } from '../taskTemplate';
import { fillFromIndexes } from './fillFromIndexes';
import { sumOfLine } from './sumOfLine';
import { transposeAndSwapRows } from './transposeAndSwapRows';

export const ARRAYS_2D_TEMPLATES: TaskTemplate[] = [
  sumOfLine,
  fillFromIndexes,
  transposeAndSwapRows,
];
