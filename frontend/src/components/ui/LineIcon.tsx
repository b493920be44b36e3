import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_VARIANTS, type TextVariant } from '../../../constants/typography';
import { Icon } from './Icon';

interface LineIconProps extends ComponentProps<typeof Icon> {
  textVariant: TextVariant;
  /** The text's `maxFontSizeMultiplier`. */
  maxFontScale?: number;
}

/** An icon centred on the first line of the text beside it, at any system text size. */
export function LineIcon({ textVariant, maxFontScale, ...iconProps }: LineIconProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale ?? Infinity);
  return (
    <View style={[styles.line, { height: TEXT_VARIANTS[textVariant].lineHeight * fontScale }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', justifyContent: 'center' },
});
