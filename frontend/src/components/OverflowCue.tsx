import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { Icon, useThemeColors } from './ui';

const GRADIENT_START = { x: 0, y: 0 };
const ZERO_ALPHA = '00';
/** Any part of a long listing can be off screen, so the chevron repeats down its edge. */
const CHEVRON_SPACING = 160;

function countChevrons(height: number): number {
  return Math.max(Math.round(height / CHEVRON_SPACING), 1);
}

interface OverflowCueProps {
  axis: 'x' | 'y';
  /** The background that the content fades into; a six-digit hexadecimal colour of the theme. */
  color: ColorName;
}

/** Fades the right or bottom edge of its parent, with a chevron that points to more content. */
export function OverflowCue({ axis, color }: OverflowCueProps): ReactElement {
  const colors = useThemeColors();
  const [chevronCount, setChevronCount] = useState(1);
  return (
    <LinearGradient
      colors={[colors[color] + ZERO_ALPHA, colors[color]]}
      locations={[0, 0.8]}
      start={GRADIENT_START}
      end={{ ...GRADIENT_START, [axis]: 1 }}
      onLayout={event => setChevronCount(countChevrons(event.nativeEvent.layout.height))}
      style={[styles.cue, styles[axis]]}
    >
      {Array.from({ length: chevronCount }, (_item, index) => (
        <View key={index} style={[styles.chevron, { backgroundColor: colors.accentTint }]}>
          <Icon name={axis === 'x' ? 'chevron-right' : 'chevron-down'} size={16} color="accent" />
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cue: { position: 'absolute', right: 0, bottom: 0, padding: 2, pointerEvents: 'none' },
  x: { top: 0, width: 32, alignItems: 'flex-end', justifyContent: 'space-around' },
  // In the corner, the chevron covers the least text.
  y: { left: 0, height: 24, alignItems: 'flex-end' },
  chevron: { padding: 2, borderRadius: RADIUS.pill },
});
