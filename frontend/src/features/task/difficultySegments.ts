import { DIFFICULTIES, type DifficultyFilter } from '@dry-run/engine';

import type { Segment } from '../../components/ui';

export const DIFFICULTY_SEGMENTS: readonly Segment<DifficultyFilter>[] = [
  ...DIFFICULTIES.map(difficulty => ({ value: difficulty, label: String(difficulty) })),
  { value: 'mixed', label: 'Mixed' },
];
