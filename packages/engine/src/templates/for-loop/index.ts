import type { TaskTemplate } from '../taskTemplate';
import { alternatingCountdown } from './alternatingCountdown';
import { sumOfTerms } from './sumOfTerms';
import { triangularNestedLoops } from './triangularNestedLoops';

export const FOR_LOOP_TEMPLATES: TaskTemplate[] = [
  sumOfTerms,
  alternatingCountdown,
  triangularNestedLoops,
];
