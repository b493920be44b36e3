import type { TaskTemplate } from '../taskTemplate';
import { booleanSnapshots } from './booleanSnapshots';
import { reassignmentChain } from './reassignmentChain';
import { swapBetweenUpdates } from './swapBetweenUpdates';

export const VARIABLES_TEMPLATES: TaskTemplate[] = [
  reassignmentChain,
  swapBetweenUpdates,
  booleanSnapshots,
];
