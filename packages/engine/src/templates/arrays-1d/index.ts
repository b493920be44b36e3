import type { TaskTemplate } from '../taskTemplate';
import { binarySearch } from './binarySearch';
import { bubbleSortPasses } from './bubbleSortPasses';
import { cyclicShift } from './cyclicShift';
import { elementAsIndex } from './elementAsIndex';
import { fillAndIndex } from './fillAndIndex';
import { indexOfExtremum } from './indexOfExtremum';
import { insertionSortShiftCount } from './insertionSortShiftCount';
import { insertionSortStep } from './insertionSortStep';
import { linearSearch } from './linearSearch';
import { longestMonotonicRun } from './longestMonotonicRun';
import { mergeSortedArrays } from './mergeSortedArrays';
import { neighbouringPairs } from './neighbouringPairs';
import { pairsInLongArray } from './pairsInLongArray';
import { partitionByParity } from './partitionByParity';
import { prefixSums } from './prefixSums';
import { printBackwards } from './printBackwards';
import { reverseSegment } from './reverseSegment';
import { runningExtremum } from './runningExtremum';
import { selectFromLongArray } from './selectFromLongArray';
import { selectionSortPasses } from './selectionSortPasses';
import { sortByLastDigit } from './sortByLastDigit';
import { sortMatchingValues } from './sortMatchingValues';
import { sumByThreshold } from './sumByThreshold';
import { sumOfSlice } from './sumOfSlice';
import { swapTwoElements } from './swapTwoElements';
import { tallyRemainders } from './tallyRemainders';
import { twoLargestValues } from './twoLargestValues';
import { updateElements } from './updateElements';

export const ARRAYS_1D_TEMPLATES: TaskTemplate[] = [
  elementAsIndex,
  fillAndIndex,
  printBackwards,
  runningExtremum,
  sumByThreshold,
  sumOfSlice,
  swapTwoElements,
  updateElements,
  cyclicShift,
  indexOfExtremum,
  insertionSortStep,
  linearSearch,
  neighbouringPairs,
  partitionByParity,
  prefixSums,
  reverseSegment,
  selectFromLongArray,
  tallyRemainders,
  binarySearch,
  bubbleSortPasses,
  insertionSortShiftCount,
  longestMonotonicRun,
  mergeSortedArrays,
  pairsInLongArray,
  selectionSortPasses,
  sortByLastDigit,
  sortMatchingValues,
  twoLargestValues,
];
