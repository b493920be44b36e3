import type { TraceCell } from '@dry-run/engine';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ThemeColors } from '../../../../constants/colors';
import { SPACING } from '../../../../constants/layout';
import { Row, Text, useThemeColors } from '../../../components/ui';

type CellAccess = 'none' | 'read' | 'written';

export function getCellAccess({ isRead, isWritten }: TraceCell): CellAccess {
  if (isWritten) {
    return 'written';
  }
  return isRead ? 'read' : 'none';
}

/** A read cell is outlined and a written one is filled, so that they differ without colour. */
function getAccessStyle(access: CellAccess, colors: ThemeColors): ViewStyle {
  switch (access) {
    case 'none':
      return { borderColor: colors.fill, backgroundColor: colors.fill };
    case 'read':
      return { borderColor: colors.accent, backgroundColor: colors.accentTint };
    case 'written':
      return { borderColor: colors.accent, backgroundColor: colors.accent };
  }
}

interface ArrayCellProps {
  value: string;
  access: CellAccess;
  width: number;
  minHeight: number;
  fontSize: number;
}

export const ArrayCell = memo(function ArrayCell({
  value,
  access,
  width,
  minHeight,
  fontSize,
}: ArrayCellProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.cell, { width, minHeight }, getAccessStyle(access, colors)]}>
      <Text
        variant="small"
        font={access === 'none' ? 'code' : 'codeBold'}
        color={access === 'written' ? 'onPrimary' : 'text'}
        isCentered
        style={{ fontSize }}
      >
        {value}
      </Text>
    </View>
  );
});

function LegendItem({ access, label }: { access: CellAccess; label: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, getAccessStyle(access, colors)]} />
      <Text variant="badge" font="regular" color="secondaryText">
        {label}
      </Text>
    </Row>
  );
}

/** Explains the cell marks. `replacedValue` is what the written cell held before the step. */
export function CellLegend({ replacedValue }: { replacedValue: string | null }): ReactElement {
  return (
    <Row aria-hidden gap="md" canWrap>
      <LegendItem access="read" label="read" />
      <LegendItem
        access="written"
        label={replacedValue === null ? 'written' : `written, was ${replacedValue}`}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', borderWidth: 2, borderRadius: SPACING.sm },
  swatch: { width: 12, height: 12, borderWidth: 2, borderRadius: SPACING.xs },
});
