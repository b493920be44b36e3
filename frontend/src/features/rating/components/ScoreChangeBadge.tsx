import type { ReactElement } from 'react';

import { Badge } from '../../../components/ui';

interface ScoreChangeBadgeProps {
  /** Null if there was no rating before. */
  previousScore: number | null;
  score: number;
  hasIcon?: boolean;
}

/** Shows the difference between two scores as they are displayed, that is, after rounding. */
export function ScoreChangeBadge({
  previousScore,
  score,
  hasIcon = false,
}: ScoreChangeBadgeProps): ReactElement {
  if (previousScore === null) {
    return <Badge label="New" />;
  }
  const change = Math.round(score) - Math.round(previousScore);
  if (change > 0) {
    return (
      <Badge
        label={`+${change}`}
        tone="correct"
        leadingIcon={hasIcon ? 'trending-up' : undefined}
        isLarge={hasIcon}
      />
    );
  }
  if (change < 0) {
    return (
      <Badge
        label={`−${-change}`}
        tone="warning"
        leadingIcon={hasIcon ? 'trending-down' : undefined}
        isLarge={hasIcon}
      />
    );
  }
  return <Badge label="±0" tone="neutral" />;
}
