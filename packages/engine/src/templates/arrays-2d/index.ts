import type { TaskTemplate } from '../taskTemplate';
import { bestPathSum } from './bestPathSum';
import { cellsFromNeighbours } from './cellsFromNeighbours';
import { compareWithColumnMean } from './compareWithColumnMean';
import { diagonalSums } from './diagonalSums';
import { extremumOfRow } from './extremumOfRow';
import { fillFromIndexes } from './fillFromIndexes';
import { greedyWalk } from './greedyWalk';
import { largestRowMinimum } from './largestRowMinimum';
import { mirrorRows } from './mirrorRows';
import { positionOfExtremum } from './positionOfExtremum';
import { printByColumns } from './printByColumns';
import { readCells } from './readCells';
import { rotateInPlace } from './rotateInPlace';
import { rotateIntoCopy } from './rotateIntoCopy';
import { sortRowsByColumn } from './sortRowsByColumn';
import { sumOfEachLine } from './sumOfEachLine';
import { sumOfLine } from './sumOfLine';
import { sumOfTriangle } from './sumOfTriangle';
import { swapTwoColumns } from './swapTwoColumns';
import { transposeAndSwapRows } from './transposeAndSwapRows';
import { updateCells } from './updateCells';

export const ARRAYS_2D_TEMPLATES: TaskTemplate[] = [
  diagonalSums,
  extremumOfRow,
  printByColumns,
  readCells,
  sumOfLine,
  swapTwoColumns,
  updateCells,
  cellsFromNeighbours,
  fillFromIndexes,
  mirrorRows,
  positionOfExtremum,
  rotateIntoCopy,
  sumOfEachLine,
  sumOfTriangle,
  bestPathSum,
  compareWithColumnMean,
  greedyWalk,
  largestRowMinimum,
  rotateInPlace,
  sortRowsByColumn,
  transposeAndSwapRows,
];
