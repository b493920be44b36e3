import type { ReactElement } from 'react';

import { Badge } from '../../../components/ui';
import type { Attempt } from '../../attempts/attempt';

const STATE_LABELS = { in_progress: 'Unfinished', abandoned: 'Ended early' };

export function PracticeStateBadge({ state }: Pick<Attempt, 'state'>): ReactElement | null {
  return state === 'finished' ? null : <Badge label={STATE_LABELS[state]} tone="neutral" />;
}
