import type { TaskTemplate } from '../taskTemplate';
import { gcdBySubtraction } from './gcdBySubtraction';
import { growToLimit } from './growToLimit';
import { smallestWithDigitSum } from './smallestWithDigitSum';

export const WHILE_LOOP_TEMPLATES: TaskTemplate[] = [
  growToLimit,
  gcdBySubtraction,
  smallestWithDigitSum,
];
