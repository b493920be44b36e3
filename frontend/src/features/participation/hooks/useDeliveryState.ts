import type { Tone } from '../../../../constants/colors';
import type { IconName } from '../../../components/ui';
import { useSession } from '../../session/sessionStore';
import { listUncountedAnswers } from '../givenAnswers';
import type { StoredParticipation } from '../storedParticipation';

interface DeliveryState {
  label: string;
  /** Names the state where nothing else says that it is a test's. */
  headline: string;
  icon: IconName;
  tone: Tone;
}

const DELIVERY_STATES: Record<StoredParticipation['status'], DeliveryState> = {
  running: { label: 'In progress', headline: 'Continue test', icon: 'play', tone: 'accent' },
  queued: {
    label: 'Waiting to send',
    headline: 'Test waiting to send',
    icon: 'upload-cloud',
    tone: 'warning',
  },
  delivered: { label: 'Delivered', headline: 'Test delivered', icon: 'check', tone: 'correct' },
  rejected: {
    label: 'Rejected',
    headline: 'Submission rejected',
    icon: 'x-circle',
    tone: 'destructive',
  },
};

const SIGN_IN_NEEDED: DeliveryState = {
  label: 'Sign in to send',
  headline: 'Sign in to send your test',
  icon: 'lock',
  tone: 'warning',
};

const GRADED_AT_CLOSING: DeliveryState = {
  label: 'Test closed',
  headline: 'Test marked at closing',
  icon: 'lock',
  tone: 'warning',
};

/** Returns true if the student did not submit on this phone, and all of its answers counted. */
function wasCountedWithoutSubmitting(participation: StoredParticipation): boolean {
  return (
    participation.endedBy !== 'student' &&
    participation.submission !== null &&
    listUncountedAnswers(participation).length === 0
  );
}

export function useDeliveryState(participation: StoredParticipation): DeliveryState {
  const { status, submission } = participation;
  const { token } = useSession();
  if (status === 'queued' && token === null) {
    return SIGN_IN_NEEDED;
  }
  if (status === 'rejected' && wasCountedWithoutSubmitting(participation)) {
    return submission?.endedBy === 'closing' ? GRADED_AT_CLOSING : DELIVERY_STATES.delivered;
  }
  return DELIVERY_STATES[status];
}
