import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { ListRow, useThemeColors } from './ui';

interface RadioRowProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  const colors = useThemeColors();
  const stateStyle = isSelected
    ? { borderWidth: 7, borderColor: colors.brand, backgroundColor: colors.onBrand }
    : { borderWidth: 2, borderColor: colors.outline };
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<View style={[styles.indicator, stateStyle]} />}
      hasChevron={false}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
