import type { TestState } from '@dry-run/domain';
import type { ReactElement } from 'react';

import type { Tone } from '../../../../constants/colors';
import { Badge } from '../../../components/ui';

const BADGES: Record<TestState, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  open: { label: 'Open', tone: 'correct' },
  closed: { label: 'Closed', tone: 'accent' },
};

export function TestStateBadge({ state }: { state: TestState }): ReactElement {
  return <Badge {...BADGES[state]} />;
}
