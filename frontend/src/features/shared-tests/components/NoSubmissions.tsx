import type { TestState } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/ui';

const TEXTS: Record<TestState, { title: string; message: string }> = {
  draft: {
    title: 'No submissions yet',
    message: 'Publish the test and share its code. The marks will appear here.',
  },
  open: {
    title: 'No submissions yet',
    message: 'Share the code with your class. Each mark appears here as soon as it is in.',
  },
  closed: {
    title: 'No submissions',
    message: 'The test closed before anyone answered. Duplicate it to run it again.',
  },
};

export function NoSubmissions({ state }: { state: TestState }): ReactElement {
  return <EmptyState icon="inbox" {...TEXTS[state]} />;
}
