import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TONES } from '../../../../constants/colors';
import { IconTile, ListGroup, ListRow, Text } from '../../../components/ui';
import { useDeliveryState } from '../hooks/useDeliveryState';
import { useParticipations } from '../participationStore';
import type { ParticipationProps } from '../storedParticipation';
import { CorruptTestNotice } from './CorruptTestNotice';
import { TimerBadge } from './TimerBadge';

function ParticipationRow({ participation }: ParticipationProps): ReactElement {
  const { testId, title, status, timer } = participation;
  const { headline, icon, tone } = useDeliveryState(participation);
  const hasTimer = status === 'running' && timer.remainingMs !== null;
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={headline}
      titleColor={TONES[tone].foreground}
      subtitle={
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {title}
        </Text>
      }
      value={hasTimer && <TimerBadge timer={timer} />}
      hasChevron={!hasTimer}
      onPress={() => router.navigate(`/participations/${testId}`)}
    />
  );
}

/** Leads to each test that is running, is waiting to be sent or has an outcome not yet seen. */
export function ParticipationCards(): ReactElement {
  const participations = useParticipations(participation => !participation.isOutcomeSeen);
  return (
    <>
      {participations.length > 0 && (
        <ListGroup>
          {participations.map(participation => (
            <ParticipationRow key={participation.testId} participation={participation} />
          ))}
        </ListGroup>
      )}
      <CorruptTestNotice />
    </>
  );
}
