import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton, EmptyState, Screen, ScreenBody, ScreenHeader } from '../../../components/ui';
import { useOwnerId } from '../../session/sessionStore';
import { QueuedSubmission } from '../components/QueuedSubmission';
import { RunningTest } from '../components/RunningTest';
import { SubmissionOutcome } from '../components/SubmissionOutcome';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useParticipation } from '../participationStore';

export function ParticipationScreen({ testId }: { testId: string }): ReactElement {
  const participation = useParticipation(testId);
  const { requestSync } = useSyncStatus({ ownerId: useOwnerId(), testId });
  useFocusEffect(requestSync);

  if (participation?.status === 'running') {
    return <RunningTest participation={participation} />;
  }
  if (participation) {
    return (
      <Screen>
        <ScreenHeader title={participation.title} leading={<BackButton icon="x" label="Close" />} />
        {participation.status === 'queued' ? (
          <QueuedSubmission participation={participation} />
        ) : (
          <SubmissionOutcome participation={participation} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Test" leading={<BackButton />} />
      <ScreenBody>
        <EmptyState
          icon="search"
          title="This test is not on this phone"
          message="Enter its code to take it, or to see your result."
          action={{ label: 'Join a test', onPress: () => router.replace('/join') }}
        />
      </ScreenBody>
    </Screen>
  );
}
