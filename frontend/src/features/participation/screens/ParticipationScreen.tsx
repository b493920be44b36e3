import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyScreen, Screen } from '../../../components/ui';
import { useOwnerId } from '../../session/sessionStore';
import { FinishedTest } from '../components/FinishedTest';
import { RunningTest } from '../components/RunningTest';
import { useSyncRequest } from '../hooks/useSyncStatus';
import { useParticipation } from '../participationStore';

export function ParticipationScreen({ testId }: { testId: string }): ReactElement {
  const participation = useParticipation(testId);
  const requestSync = useSyncRequest({ ownerId: useOwnerId(), testId });
  useFocusEffect(requestSync);

  if (!participation) {
    return (
      <EmptyScreen
        headerTitle="Test"
        icon="search"
        title="This test is not on this phone"
        message="Enter its code to take it, or to see your result."
        action={{ label: 'Join a test', onPress: () => router.replace('/join') }}
      />
    );
  }
  return (
    <Screen>
      {participation.status === 'running' ? (
        <RunningTest participation={participation} />
      ) : (
        <FinishedTest participation={participation} />
      )}
    </Screen>
  );
}
