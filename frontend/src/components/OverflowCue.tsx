import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { Icon, useThemeColors } from './ui';

export const OVERFLOW_CUE_WIDTH = 32;

const GRADIENT_START = { x: 0, y: 0 };
const ZERO_ALPHA = '00';

interface OverflowCueProps {
  axis: 'x' | 'y';
  /** The background that the content fades into; a six-digit hexadecimal colour of the theme. */
  color: ColorName;
}

/** Fades the right or bottom edge of its parent, with a chevron that points to more content. */
export function OverflowCue({ axis, color }: OverflowCueProps): ReactElement {
  const background = useThemeColors()[color];
  return (
    <LinearGradient
      colors={[background + ZERO_ALPHA, background]}
      locations={[0, 0.6]}
      start={GRADIENT_START}
      end={{ ...GRADIENT_START, [axis]: 1 }}
      style={[styles.cue, styles[axis]]}
    >
      <Icon name={axis === 'x' ? 'chevron-right' : 'chevron-down'} size={16} color="accent" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cue: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
  x: { top: 0, width: OVERFLOW_CUE_WIDTH, alignItems: 'flex-end', justifyContent: 'center' },
  y: { left: 0, height: 20, alignItems: 'center', justifyContent: 'flex-end' },
});
