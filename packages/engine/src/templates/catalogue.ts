import { ARRAYS_1D_TEMPLATES } from './arrays-1d';
import { ARRAYS_2D_TEMPLATES } from './arrays-2d';
import { CONDITIONS_TEMPLATES } from './conditions';
import { FOR_LOOP_TEMPLATES } from './for-loop';
import { FUNCTIONS_TEMPLATES } from './functions';
import { LOOPS_WITH_CONDITIONS_TEMPLATES } from './loops-with-conditions';
import { MATH_TEMPLATES } from './math';
import { RECURSION_TEMPLATES } from './recursion';
import type { TaskTemplate } from './taskTemplate';
import { VARIABLES_TEMPLATES } from './variables';
import { WHILE_LOOP_TEMPLATES } from './while-loop';

export const TEMPLATES: readonly TaskTemplate[] = [
  ...MATH_TEMPLATES,
  ...VARIABLES_TEMPLATES,
  ...CONDITIONS_TEMPLATES,
  ...FOR_LOOP_TEMPLATES,
  ...WHILE_LOOP_TEMPLATES,
  ...LOOPS_WITH_CONDITIONS_TEMPLATES,
  ...ARRAYS_1D_TEMPLATES,
  ...FUNCTIONS_TEMPLATES,
  ...RECURSION_TEMPLATES,
  ...ARRAYS_2D_TEMPLATES,
];

const TEMPLATES_BY_ID = new Map(TEMPLATES.map(template => [template.id, template]));

export function findTemplate(templateId: string): TaskTemplate | undefined {
  return TEMPLATES_BY_ID.get(templateId);
}
