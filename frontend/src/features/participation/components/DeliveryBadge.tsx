import type { ReactElement } from 'react';

import { Badge } from '../../../components/ui';
import { useDeliveryState } from '../hooks/useDeliveryState';
import { useParticipation } from '../participationStore';
import type { ParticipationProps } from '../storedParticipation';

export function DeliveryBadge({ participation }: ParticipationProps): ReactElement {
  const { label, icon, tone } = useDeliveryState(participation);
  return <Badge label={label} leadingIcon={icon} tone={tone} />;
}

/** Marks a test in History, with its delivery state unless it was delivered. */
export function TestAttemptBadge({ testId }: { testId: string }): ReactElement {
  const participation = useParticipation(testId);
  return participation && participation.status !== 'delivered' ? (
    <DeliveryBadge participation={participation} />
  ) : (
    <Badge label="Test" />
  );
}
