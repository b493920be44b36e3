import type { TaskTemplate } from '../taskTemplate';
import { divisibilityLadder } from './divisibilityLadder';
import { ifElseUpdate } from './ifElseUpdate';
import { matchingPairs } from './matchingPairs';

export const CONDITIONS_TEMPLATES: TaskTemplate[] = [
  ifElseUpdate,
  divisibilityLadder,
  matchingPairs,
];
