import type { TaskTemplate } from '../taskTemplate';
import { argumentOrder } from './argumentOrder';
import { localHidesGlobal } from './localHidesGlobal';
import { reduceFirstMatch } from './reduceFirstMatch';

export const FUNCTIONS_TEMPLATES: TaskTemplate[] = [
  argumentOrder,
  localHidesGlobal,
  reduceFirstMatch,
];
