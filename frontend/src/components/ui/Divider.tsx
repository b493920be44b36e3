import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from './useThemeColors';

export function Divider(): ReactElement {
  const colors = useThemeColors();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
