import type { TaskTemplate } from '../taskTemplate';
import { booleanSnapshots } from './booleanSnapshots';
import { comparisonBeforeAndAfter } from './comparisonBeforeAndAfter';
import { copyOutlivesSource } from './copyOutlivesSource';
import { interleavedUpdates } from './interleavedUpdates';
import { moveDigits } from './moveDigits';
import { printBeforeAndAfter } from './printBeforeAndAfter';
import { reassignmentChain } from './reassignmentChain';
import { rotateThreeValues } from './rotateThreeValues';
import { rotationInWrongOrder } from './rotationInWrongOrder';
import { shiftingPair } from './shiftingPair';
import { smallestThroughAssignments } from './smallestThroughAssignments';
import { sourceChangesLater } from './sourceChangesLater';
import { staleProduct } from './staleProduct';
import { swapBetweenUpdates } from './swapBetweenUpdates';
import { swapByPacking } from './swapByPacking';
import { swapBySums } from './swapBySums';
import { swapWithoutTemporary } from './swapWithoutTemporary';
import { swapWithTemporary } from './swapWithTemporary';
import { transferShares } from './transferShares';
import { twoKindsOfSwap } from './twoKindsOfSwap';
import { updatesOfOneVariable } from './updatesOfOneVariable';

export const VARIABLES_TEMPLATES: TaskTemplate[] = [
  copyOutlivesSource,
  printBeforeAndAfter,
  reassignmentChain,
  sourceChangesLater,
  swapWithoutTemporary,
  swapWithTemporary,
  updatesOfOneVariable,
  comparisonBeforeAndAfter,
  interleavedUpdates,
  rotateThreeValues,
  staleProduct,
  swapBetweenUpdates,
  swapBySums,
  transferShares,
  booleanSnapshots,
  moveDigits,
  rotationInWrongOrder,
  shiftingPair,
  smallestThroughAssignments,
  swapByPacking,
  twoKindsOfSwap,
];
