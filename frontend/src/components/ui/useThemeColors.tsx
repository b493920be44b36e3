import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../../../constants/colors';

const ThemeColorsContext = createContext(LIGHT_COLORS);

/** Subscribes to the system's colour scheme once, instead of once per component. */
export function ThemeColorsProvider({ children }: PropsWithChildren): ReactElement {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ThemeColorsContext value={colors}>{children}</ThemeColorsContext>;
}

export function useThemeColors(): ThemeColors {
  return use(ThemeColorsContext);
}
