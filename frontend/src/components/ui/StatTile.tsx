import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../constants/typography';
import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  value: string;
  label: string;
}

/** One figure of a row of figures, which share the row's width equally. */
export function StatTile({ value, label }: StatTileProps): ReactElement {
  return (
    <Card accessible style={styles.tile}>
      <Text variant="title" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE} isCentered>
        {value}
      </Text>
      <Text
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        isCentered
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
