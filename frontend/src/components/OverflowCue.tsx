import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { Icon, useThemeColors } from './ui';

const GRADIENT_START = { x: 0, y: 0 };
const ZERO_ALPHA = '00';

interface OverflowCueProps {
  axis: 'x' | 'y';
  /** The background that the content fades into; a six-digit hexadecimal colour of the theme. */
  color: ColorName;
}

/** Fades the right or bottom edge of its parent, with a chevron that points to more content. */
export function OverflowCue({ axis, color }: OverflowCueProps): ReactElement {
  const colors = useThemeColors();
  return (
    <LinearGradient
      colors={[colors[color] + ZERO_ALPHA, colors[color]]}
      locations={[0, 0.8]}
      start={GRADIENT_START}
      end={{ ...GRADIENT_START, [axis]: 1 }}
      style={[styles.cue, styles[axis]]}
    >
      <View style={styles.chevronArea}>
        <View style={[styles.chevron, { backgroundColor: colors.accentTint }]}>
          <Icon name={axis === 'x' ? 'chevron-right' : 'chevron-down'} size={16} color="accent" />
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cue: { position: 'absolute', right: 0, bottom: 0, padding: 2, pointerEvents: 'none' },
  x: { top: 0, width: 32, alignItems: 'flex-end' },
  y: { left: 0, height: 24, alignItems: 'center' },
  // The middle of a long listing can be off screen.
  chevronArea: { flex: 1, maxHeight: 140, justifyContent: 'center' },
  chevron: { padding: 2, borderRadius: RADIUS.pill },
});
