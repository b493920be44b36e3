import type { TraceStep } from '@dry-run/engine';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../../constants/layout';
import { Text, useThemeColors, type TextProps } from '../../../components/ui';
import { getVariableKey, type TraceColumn } from '../traceTable';

export const ROW_HEIGHT = MIN_TOUCH_SIZE;

/** The largest system text scale at which a cell's text fits ROW_HEIGHT. */
export const MAX_TABLE_FONT_SCALE = 2;

export interface SizedColumn extends TraceColumn {
  width: number;
}

interface TableCellProps extends TextProps {
  width: number;
  hasDivider: boolean;
}

function TableCell({ width, hasDivider, ...textProps }: TableCellProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      style={[styles.cell, { width, borderColor: colors.border }, hasDivider && styles.divider]}
    >
      {textProps.children !== '' && (
        <Text
          variant="small"
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          isCentered
          {...textProps}
        />
      )}
    </View>
  );
}

export function TraceTableHeader({ columns }: { columns: readonly SizedColumn[] }): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={[styles.header, { backgroundColor: colors.fill }]}>
      {columns.map(({ title, width, variableKey }) => (
        <TableCell
          key={title}
          width={width}
          hasDivider={false}
          variant={variableKey ? 'small' : 'caption'}
          font={variableKey ? 'codeBold' : 'semibold'}
          color={variableKey ? 'text' : 'secondaryText'}
        >
          {title}
        </TableCell>
      ))}
    </View>
  );
}

function getScalarValue(step: TraceStep | undefined, variableKey: string | null): string {
  const variable = step?.variables.find(candidate => getVariableKey(candidate) === variableKey);
  return variable?.kind === 'scalar' ? variable.value : '';
}

interface TraceTableRowProps {
  columns: readonly SizedColumn[];
  stepIndex: number;
  /** Set only for the current row, which also shows the values that its step left unchanged. */
  currentStep?: TraceStep;
  onSelect: (position: { stepIndex: number }) => void;
}

export const TraceTableRow = memo(function TraceTableRow({
  columns,
  stepIndex,
  currentStep,
  onSelect,
}: TraceTableRowProps): ReactElement {
  const colors = useThemeColors();
  const isCurrent = currentStep !== undefined;
  const filledCells = columns
    .filter(({ cells }) => cells[stepIndex] !== '')
    .map(({ title, cells }) => `${title} ${cells[stepIndex]}`);
  return (
    <Pressable
      role="button"
      aria-label={`Row ${stepIndex + 1}: ${filledCells.join(', ')}${isCurrent ? ', current step' : ''}`}
      onPress={() => onSelect({ stepIndex })}
      style={({ pressed }) => [
        styles.row,
        { borderColor: colors.border },
        pressed && { backgroundColor: colors.fill },
        isCurrent && { backgroundColor: colors.accentTint },
      ]}
    >
      {columns.map(({ title, width, cells, variableKey }, columnIndex) => (
        <TableCell
          key={title}
          width={width}
          hasDivider={columnIndex > 0}
          font={isCurrent && cells[stepIndex] ? 'codeBold' : 'code'}
          color={columnIndex > 0 && cells[stepIndex] ? 'text' : 'secondaryText'}
        >
          {cells[stepIndex] || getScalarValue(currentStep, variableKey)}
        </TableCell>
      ))}
      {isCurrent && <View style={[styles.marker, { backgroundColor: colors.accent }]} />}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingVertical: 6 },
  row: { height: ROW_HEIGHT, flexDirection: 'row', borderTopWidth: 1 },
  cell: { flexGrow: 1, justifyContent: 'center' },
  divider: { borderLeftWidth: 1 },
  marker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
});
