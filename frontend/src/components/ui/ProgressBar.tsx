import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { getScoreColor, type ColorName } from '../../../constants/colors';
import { RADIUS } from '../../../constants/layout';
import { useThemeColors } from './useThemeColors';

interface ProgressBarProps {
  percent: number;
  /** Defaults to the colour of the score band that holds `percent`. */
  color?: ColorName;
  height?: number;
}

/** A decorative bar. Its parent states the value for screen readers. */
export function ProgressBar({
  percent,
  color = getScoreColor(percent),
  height = 6,
}: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  const fillStyle = { height, minWidth: percent > 0 ? height : 0, backgroundColor: colors[color] };
  return (
    <View style={[styles.bar, { backgroundColor: colors.fill }]}>
      <Animated.View style={[styles.bar, fillStyle, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', borderRadius: RADIUS.pill },
});
