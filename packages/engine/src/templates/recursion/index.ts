import type { TaskTemplate } from '../taskTemplate';
import { linearRecurrence } from './linearRecurrence';
import { mutualPrinting } from './mutualPrinting';
import { twoBranchCallCount } from './twoBranchCallCount';

export const RECURSION_TEMPLATES: TaskTemplate[] = [
  linearRecurrence,
  twoBranchCallCount,
  mutualPrinting,
];
