import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Button,
  ButtonRow,
  DoubleTapGuard,
  EmptyState,
  navigateBack,
  Notice,
  ScreenBody,
  ScreenFooter,
  useAnnouncement,
} from '../../../components/ui';
import { describeError } from '../../session/describeError';
import { useSession } from '../../session/sessionStore';
import { listGivenAnswers } from '../givenAnswers';
import { useDeliveryState } from '../hooks/useDeliveryState';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useHasWriteFailed } from '../participationStore';
import type { ParticipationProps } from '../storedParticipation';
import { GivenAnswerSection } from './GivenAnswerSection';

const SUBMITTED_TEXTS = {
  icon: 'send',
  title: 'Sending your answers…',
  message: 'Your score appears as soon as they arrive.',
} as const;
const TIMEOUT_TEXTS = {
  icon: 'clock',
  title: 'Time is up',
  message: 'Sending your answers…',
} as const;

function SendingState({ participation }: ParticipationProps): ReactElement {
  const texts = participation.endedBy === 'student' ? SUBMITTED_TEXTS : TIMEOUT_TEXTS;
  useAnnouncement(texts.title);
  return <EmptyState {...texts} />;
}

/** A submission that is queued, or a test whose expired timer the server has yet to confirm. */
export function UnsentSubmission({ participation }: ParticipationProps): ReactElement {
  const isSignedIn = useSession().token !== null;
  const hasWriteFailed = useHasWriteFailed();
  const { label, icon, tone } = useDeliveryState(participation);
  const { error, isSyncing, requestSync } = useSyncStatus(participation);
  const isWaiting = participation.status === 'queued' && (!isSignedIn || error !== null);
  const nextStep = isSignedIn
    ? 'Keep Dry Run open, and it sends them as soon as it can.'
    : 'Your session has ended, so sign in again.';

  return (
    <>
      <ScreenBody>
        {isWaiting ? (
          <EmptyState
            icon={icon}
            tone={tone}
            title={label}
            message={`Your answers are on this phone, and must arrive before the test closes. ${nextStep}`}
          />
        ) : (
          <SendingState participation={participation} />
        )}
        {hasWriteFailed && (
          <Notice
            tone="destructive"
            title="Not saved on this phone"
            message="It may be out of space. Keep Dry Run open until your test is delivered."
          />
        )}
        {isSignedIn && error && <Notice {...describeError(error)} />}
        <GivenAnswerSection title="Your answers" answers={listGivenAnswers(participation)} />
      </ScreenBody>
      <ScreenFooter>
        <DoubleTapGuard>
          <ButtonRow>
            <Button label="Leave" variant="secondary" onPress={navigateBack} />
            {isSignedIn ? (
              <Button label="Send now" isLoading={isSyncing} onPress={requestSync} />
            ) : (
              <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />
            )}
          </ButtonRow>
        </DoubleTapGuard>
      </ScreenFooter>
    </>
  );
}
