import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { ListRow, useThemeColors } from './ui';

/** The circle alone. Its parent supplies the role, the state and the press handler. */
export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  const colors = useThemeColors();
  const stateStyle = isSelected
    ? { borderWidth: 7, borderColor: colors.brand, backgroundColor: colors.onBrand }
    : { borderWidth: 2, borderColor: colors.outline };
  return <View style={[styles.indicator, stateStyle]} />;
}

interface RadioRowProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<RadioIndicator isSelected={isSelected} />}
      hasChevron={false}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
