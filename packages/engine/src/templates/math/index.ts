import type { TaskTemplate } from '../taskTemplate';
import { integerAndRealDivision } from './integerAndRealDivision';
import { quotientOrRemainder } from './quotientOrRemainder';
import { rotateDigits } from './rotateDigits';

export const MATH_TEMPLATES: TaskTemplate[] = [
  quotientOrRemainder,
  integerAndRealDivision,
  rotateDigits,
];
