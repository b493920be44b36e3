import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../../constants/colors';
import {
  FONTS,
  TEXT_VARIANTS,
  type FontName,
  type TextVariant,
} from '../../../constants/typography';
import { useThemeColors } from './useThemeColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's typeface. */
  font?: FontName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  font,
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        font && { fontFamily: FONTS[font] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, centered: { textAlign: 'center' } });
