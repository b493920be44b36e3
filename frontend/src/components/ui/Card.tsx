import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useThemeColors } from './useThemeColors';

interface CardProps extends ViewProps {
  color?: ColorName;
}

export function Card({ color = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const colors = useThemeColors();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors[color] }, style]} />;
}

export function GradientCard({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useThemeColors();
  return (
    <LinearGradient
      {...viewProps}
      colors={[colors.brand, colors.brandEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradientCard, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  gradientCard: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.panel },
});
