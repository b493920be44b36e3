import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useThemeColors } from './useThemeColors';

/** The box alone. Its parent supplies the role, the state and the press handler. */
export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const colors = useThemeColors();
  if (!isChecked) {
    return <View style={[styles.box, { borderColor: colors.outline }]} />;
  }
  return (
    <View style={[styles.box, { borderColor: colors.brand, backgroundColor: colors.brand }]}>
      <Icon name="check" size={16} color="onBrand" />
    </View>
  );
}

interface CheckboxRowProps extends ListRowProps {
  isChecked: boolean;
  onPress: () => void;
}

export function CheckboxRow({ isChecked, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      hasChevron={false}
      trailing={<CheckboxIndicator isChecked={isChecked} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
  },
});
