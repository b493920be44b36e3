import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../../../constants/layout';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space along the parent's main axis. */
  isFlexible?: boolean;
}

interface RowProps extends ColumnProps {
  canWrap?: boolean;
}

export function Column({
  gap,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View {...viewProps} style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} />
  );
}

export function Row({ canWrap = false, style, ...columnProps }: RowProps): ReactElement {
  return <Column {...columnProps} style={[styles.row, canWrap && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }]))
);
