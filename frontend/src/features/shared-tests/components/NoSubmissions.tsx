import type { Test } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/ui';

export function NoSubmissions({ test }: { test: Test }): ReactElement {
  switch (test.state) {
    case 'draft':
      return (
        <EmptyState
          icon="inbox"
          title="No submissions yet"
          message="Publish the test and share its code. The marks will appear here."
        />
      );
    case 'open':
      return (
        <EmptyState
          icon="inbox"
          title="No submissions yet"
          message="Each mark appears here as soon as it is in."
          action={{
            label: 'Show the code',
            onPress: () => router.navigate(`/tests/${test.id}/code`),
          }}
        />
      );
    case 'closed':
      return (
        <EmptyState
          icon="inbox"
          title="No submissions"
          message="The test closed before anyone answered. Duplicate it to run it again."
          action={{
            label: 'Duplicate',
            onPress: () => router.navigate(`/tests/${test.id}/duplicate`),
          }}
        />
      );
  }
}
