import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, QueryContent, Screen, ScreenHeader } from '../../../components/ui';
import { ProgressOverview } from '../../progress/components/ProgressOverview';
import { StreakBadge } from '../../progress/components/StreakBadge';
import { AttemptList } from '../components/AttemptList';
import { useHistoryPages } from '../hooks/useHistoryPages';

function EmptyHistory(): ReactElement {
  return (
    <EmptyState
      icon="clock"
      title="No attempts yet"
      message="Your practice and tests will appear here, with a chart of your rating."
      action={{ label: 'Start practice', onPress: () => router.navigate('/practice') }}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const historyQuery = useHistoryPages();

  function loadNextPage(): void {
    if (historyQuery.hasNextPage) {
      void historyQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <Screen>
      <ScreenHeader title="History" trailing={<StreakBadge isInHeader />} />
      <AttemptList
        header={
          <QueryContent
            query={historyQuery}
            skeletonHeights={[206, 68, 192]}
            errorTitle="Could not load your history"
          >
            {({ report }) => (report ? <ProgressOverview {...report} /> : <EmptyHistory />)}
          </QueryContent>
        }
        rows={historyQuery.data?.rows ?? []}
        onEndReached={loadNextPage}
      />
    </Screen>
  );
}
