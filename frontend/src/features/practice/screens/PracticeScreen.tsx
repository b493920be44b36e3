import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useId, type ReactElement } from 'react';

import {
  BackButton,
  EmptyState,
  QueryContent,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components/ui';
import { useServices } from '../../../services/services';
import { useOwnerId } from '../../session/sessionStore';
import { PracticeAttempt } from '../components/PracticeAttempt';
import { loadUnfinishedPractice } from '../practiceQueries';

export function PracticeScreen(): ReactElement {
  const { database } = useServices();
  const ownerId = useOwnerId();
  // Read once per mount: the attempt stays on screen after its last answer has finished it.
  const practiceQuery = useQuery({
    queryKey: ['practice', ownerId, useId()],
    queryFn: () => loadUnfinishedPractice(database, ownerId),
    staleTime: 'static',
    gcTime: 0,
  });

  if (practiceQuery.data) {
    return <PracticeAttempt practice={practiceQuery.data} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Practice" leading={<BackButton icon="x" label="Close" />} />
      <ScreenBody>
        <QueryContent
          query={practiceQuery}
          skeletonHeights={[56, 240]}
          errorTitle="Could not open your practice"
        >
          {() => (
            <EmptyState
              icon="code"
              title="No practice in progress"
              message="Pick some topics to get new tasks."
              action={{ label: 'Pick topics', onPress: () => router.dismissTo('/practice') }}
            />
          )}
        </QueryContent>
      </ScreenBody>
    </Screen>
  );
}
