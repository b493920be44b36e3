import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Button,
  ButtonRow,
  EmptyState,
  navigateBack,
  Notice,
  ScreenBody,
  ScreenFooter,
} from '../../../components/ui';
import { describeError } from '../../session/describeError';
import { useSession } from '../../session/sessionStore';
import { useDeliveryState } from '../hooks/useDeliveryState';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useHasWriteFailed } from '../participationStore';
import { listGivenAnswers, type StoredParticipation } from '../storedParticipation';
import { GivenAnswerSection } from './GivenAnswerSection';
import { WriteFailureNotice } from './SaveStatus';

export function QueuedSubmission({
  participation,
}: {
  participation: StoredParticipation;
}): ReactElement {
  const isSignedIn = useSession().token !== null;
  const hasWriteFailed = useHasWriteFailed();
  const { label, icon, tone } = useDeliveryState(participation);
  const { error, isSyncing, requestSync } = useSyncStatus(participation);
  const nextStep = isSignedIn
    ? 'Dry Run keeps trying while it is open.'
    : 'Your session has ended, so sign in again.';

  return (
    <>
      <ScreenBody>
        {isSignedIn && error === null ? (
          <EmptyState icon="send" title="Sending your answers…" message="This takes a moment." />
        ) : (
          <EmptyState
            icon={icon}
            tone={tone}
            title={label}
            message={`Your answers are on this phone, and must arrive before the test closes. ${nextStep}`}
          />
        )}
        {hasWriteFailed && <WriteFailureNotice />}
        {isSignedIn && error && <Notice {...describeError(error)} />}
        <GivenAnswerSection title="Your answers" answers={listGivenAnswers(participation)} />
      </ScreenBody>
      <ScreenFooter>
        <ButtonRow>
          <Button label="Done" variant="secondary" onPress={navigateBack} />
          {isSignedIn ? (
            <Button label="Send now" isLoading={isSyncing} onPress={requestSync} />
          ) : (
            <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
          )}
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
