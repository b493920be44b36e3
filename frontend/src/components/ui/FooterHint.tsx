import type { ReactElement } from 'react';

import { FIXED_BAR_FONT_SCALE } from '../../../constants/typography';
import { Text } from './Text';

/** A line above a ScreenFooter's buttons that says what they need. */
export function FooterHint({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
      isCentered
    >
      {children}
    </Text>
  );
}
