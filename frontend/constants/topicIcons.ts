import type { TopicId } from '@dry-run/engine';

export const TOPIC_ICONS = {
  math: 'percent',
  variables: 'box',
  conditions: 'git-branch',
  'for-loop': 'repeat',
  'while-loop': 'rotate-cw',
  'loops-with-conditions': 'filter',
  'arrays-1d': 'list',
  functions: 'package',
  recursion: 'layers',
  'arrays-2d': 'grid',
} as const satisfies Record<TopicId, string>;
