import type { TaskTemplate } from '../taskTemplate';
import { bubbleSortPasses } from './bubbleSortPasses';
import { fillAndIndex } from './fillAndIndex';
import { indexOfExtremum } from './indexOfExtremum';

export const ARRAYS_1D_TEMPLATES: TaskTemplate[] = [
  fillAndIndex,
  indexOfExtremum,
  bubbleSortPasses,
];
