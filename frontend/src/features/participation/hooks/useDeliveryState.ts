import type { Tone } from '../../../../constants/colors';
import type { IconName } from '../../../components/ui';
import { useSession } from '../../session/sessionStore';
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

export function useDeliveryState({ status }: StoredParticipation): DeliveryState {
  const { token } = useSession();
  return status === 'queued' && token === null ? SIGN_IN_NEEDED : DELIVERY_STATES[status];
}
