import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { useHistoryQuery } from '../../attempts/hooks/useHistoryQuery';
import { countStreakDays } from '../progressQueries';

export function StreakBadge({ isInHeader = false }: { isInHeader?: boolean }): ReactElement | null {
  const { data: dayCount = 0 } = useHistoryQuery(['streak'], (reader, ownerId) =>
    countStreakDays(reader, ownerId, new Date())
  );
  if (dayCount === 0) {
    return null;
  }
  const fullLabel = dayCount === 1 ? '1-day streak' : `${dayCount} days in a row`;
  return (
    <View accessible role="img" aria-label={fullLabel}>
      <Badge
        label={isInHeader ? formatCount(dayCount, 'day') : fullLabel}
        tone="warning"
        leadingIcon="zap"
        isLarge={isInHeader}
      />
    </View>
  );
}
