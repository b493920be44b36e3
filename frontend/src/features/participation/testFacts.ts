import type { TestPreview } from '@dry-run/domain';

import type { IconName } from '../../components/ui';
import { formatCount } from '../../formatting/formatCount';
import { formatLanguages } from '../../formatting/formatLanguages';

export interface TestFact {
  icon: IconName;
  label: string;
}

type SummarizedSettings = Pick<TestPreview, 'count' | 'timeLimitMin' | 'langs'>;

export function formatTimeLimit(timeLimitMin: number): string {
  return timeLimitMin === 0 ? 'No time limit' : `${timeLimitMin} min`;
}

export function listTestFacts({ count, timeLimitMin, langs }: SummarizedSettings): TestFact[] {
  return [
    { icon: 'list', label: formatCount(count, 'task') },
    { icon: 'clock', label: formatTimeLimit(timeLimitMin) },
    { icon: 'code', label: formatLanguages(langs) },
  ];
}
