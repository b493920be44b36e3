import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getScoreColor, type ColorName } from '../../../constants/colors';
import { useThemeColors } from './useThemeColors';

interface ProgressRingProps extends PropsWithChildren {
  percent: number;
  size: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressRing({
  percent,
  size,
  color = getScoreColor(percent),
  trackColor = 'fill',
  children,
}: ProgressRingProps): ReactElement {
  const colors = useThemeColors();
  const strokeWidth = size / 11;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          {percent > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
