import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/ui';
import { formatDuration } from '../../../formatting/formatDuration';
import { formatCountdown } from '../formatCountdown';
import { useTimerValue } from '../hooks/useTimerValue';
import { getRemainingSec, type TestTimer } from '../testTimer';

/** Renders nothing for a test without a deadline. */
export function TimerBadge({ timer }: { timer: TestTimer }): ReactElement | null {
  const remainingSec = useTimerValue(timer, getRemainingSec);
  const isLastMinute = remainingSec !== null && remainingSec < 60;

  useEffect(() => {
    if (isLastMinute) {
      AccessibilityInfo.announceForAccessibility('Less than a minute left');
    }
  }, [isLastMinute]);

  if (remainingSec === null) {
    return null;
  }
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatDuration(remainingSec)} left`}
      style={styles.timer}
    >
      <Badge
        label={formatCountdown(remainingSec)}
        leadingIcon={isLastMinute ? 'alert-circle' : 'clock'}
        tone={isLastMinute ? 'destructive' : 'accent'}
        isLarge
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The digits differ in width, which would otherwise resize the progress bar on each tick.
  timer: { minWidth: 82, alignItems: 'flex-end' },
});
