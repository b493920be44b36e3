import type { TaskTemplate } from '../taskTemplate';
import { multiplesInLargeRange } from './multiplesInLargeRange';
import { skipAndStop } from './skipAndStop';
import { sumOfMultiples } from './sumOfMultiples';

export const LOOPS_WITH_CONDITIONS_TEMPLATES: TaskTemplate[] = [
  sumOfMultiples,
  skipAndStop,
  multiplesInLargeRange,
];
