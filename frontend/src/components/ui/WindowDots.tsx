import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../constants/layout';
import { useThemeColors } from './useThemeColors';

const DOT_COLORS = ['windowRed', 'windowYellow', 'windowGreen'] as const;

export function WindowDots(): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={styles.dots}>
      {DOT_COLORS.map(color => (
        <View key={color} style={[styles.dot, { backgroundColor: colors[color] }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
