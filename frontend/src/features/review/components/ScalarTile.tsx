import type { TraceScalar } from '@dry-run/engine';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADIUS, SPACING } from '../../../../constants/layout';
import { TEXT_VARIANTS } from '../../../../constants/typography';
import { Card, Icon, Row, Text, useIsShortWindow } from '../../../components/ui';
import { getCodeWidth } from '../../task/codeMetrics';
import { describeVariable } from '../describeVariable';

const VALUE_FONT_SIZE = 18;
const ARROW_SIZE = 12;
const ARROW_GAP = 3;
const PADDING = 10;

/** Returns the width that fits "previous → current" for two values of `valueLength` characters. */
function getTileWidth(valueLength: number, fontScale: number): number {
  const fontSizeSum = (TEXT_VARIANTS.caption.fontSize + VALUE_FONT_SIZE) * fontScale;
  const textWidth = getCodeWidth(valueLength, fontSizeSum);
  return textWidth + ARROW_SIZE + 2 * (ARROW_GAP + PADDING);
}

interface ScalarTileProps {
  name: string;
  maxValueLength: number;
  /** Absent while the variable has no value. */
  variable?: TraceScalar;
}

/** A variable's value. An arrow, after the previous value, marks one that the step assigned. */
export const ScalarTile = memo(function ScalarTile({
  name,
  maxValueLength,
  variable,
}: ScalarTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isDense = useIsShortWindow();
  const isChanged = variable?.isChanged ?? false;
  const valueColor = isChanged ? 'accent' : 'text';
  return (
    <Card
      accessible
      role="group"
      aria-label={variable ? describeVariable(variable) : `${name} is not in use`}
      color={isChanged ? 'accentTint' : 'fill'}
      style={[
        styles.tile,
        isDense && styles.denseTile,
        { flexBasis: getTileWidth(maxValueLength, fontScale) },
      ]}
    >
      <Text variant="caption" font="code" color="secondaryText">
        {name}
      </Text>
      <Row style={styles.values}>
        {Boolean(variable?.previousValue) && (
          <Text variant="caption" font="code" color="secondaryText">
            {variable?.previousValue}
          </Text>
        )}
        {isChanged && <Icon name="arrow-right" size={ARROW_SIZE} color="accent" />}
        <Text font="codeBold" color={variable ? valueColor : 'secondaryText'} style={styles.value}>
          {variable?.value ?? '–'}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    padding: PADDING,
    borderRadius: RADIUS.key,
  },
  denseTile: { gap: 0, paddingVertical: SPACING.xs },
  values: { gap: ARROW_GAP },
  value: { fontSize: VALUE_FONT_SIZE },
});
