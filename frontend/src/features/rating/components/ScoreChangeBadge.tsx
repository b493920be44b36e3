import type { ReactElement } from 'react';

import { Badge } from '../../../components/ui';

const INCREASE = { sign: '+', tone: 'correct', icon: 'trending-up' } as const;
const DECREASE = { sign: '−', tone: 'warning', icon: 'trending-down' } as const;

interface ScoreChangeBadgeProps {
  /** Null if there was no rating before. */
  previousScore: number | null;
  score: number;
  /** A large badge also has a trend icon. */
  isLarge?: boolean;
}

/** Shows the difference between two scores as they are displayed, that is, after rounding. */
export function ScoreChangeBadge({
  previousScore,
  score,
  isLarge = false,
}: ScoreChangeBadgeProps): ReactElement {
  if (previousScore === null) {
    return <Badge label="New" isLarge={isLarge} />;
  }
  const change = Math.round(score) - Math.round(previousScore);
  if (change === 0) {
    return <Badge label="±0" tone="neutral" isLarge={isLarge} />;
  }
  const { sign, tone, icon } = change > 0 ? INCREASE : DECREASE;
  return (
    <Badge
      label={`${sign}${Math.abs(change)}`}
      tone={tone}
      leadingIcon={isLarge ? icon : undefined}
      isLarge={isLarge}
    />
  );
}
