import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, QueryContent, Screen, ScreenBody, ScreenHeader } from '../../../components/ui';
import { StreakBadge } from '../../progress/components/StreakBadge';
import { AttemptList } from '../components/AttemptList';
import { useAttemptPages } from '../hooks/useAttemptPages';

export function HistoryScreen(): ReactElement {
  const rowsQuery = useAttemptPages();
  return (
    <Screen>
      <ScreenHeader title="History" trailing={<StreakBadge isInHeader />} />
      {rowsQuery.isSuccess && rowsQuery.data.length > 0 ? (
        <AttemptList
          rows={rowsQuery.data}
          onEndReached={() => void rowsQuery.fetchNextPage({ cancelRefetch: false })}
        />
      ) : (
        <ScreenBody>
          <QueryContent
            query={rowsQuery}
            skeletonHeights={[206, 108, 192]}
            errorTitle="Could not load your history"
          >
            {() => (
              <EmptyState
                icon="clock"
                title="No attempts yet"
                message="Your practice and tests will appear here, with a chart of your rating."
                action={{ label: 'Start practice', onPress: () => router.navigate('/practice') }}
              />
            )}
          </QueryContent>
        </ScreenBody>
      )}
    </Screen>
  );
}
