import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import type { ColorName } from '../../../constants/colors';
import { useThemeColors } from './useThemeColors';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
