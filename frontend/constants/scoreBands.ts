type ScoreBand = 'low' | 'medium' | 'high';

/** Returns the band of a `percent` from 0 to 100, rounded as it is displayed. */
export function getScoreBand(percent: number): ScoreBand {
  const displayedPercent = Math.round(percent);
  if (displayedPercent < 50) {
    return 'low';
  }
  return displayedPercent < 75 ? 'medium' : 'high';
}
