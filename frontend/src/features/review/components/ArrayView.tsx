import type { TraceArray, TraceCell, TraceMatrix } from '@dry-run/engine';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { TEXT_VARIANTS } from '../../../../constants/typography';
import { AutoScrollView } from '../../../components/AutoScrollView';
import { Row, Text, useIsShortWindow } from '../../../components/ui';
import { getCodeWidth } from '../../task/codeMetrics';
import { describeVariable } from '../describeVariable';
import { ArrayCell, getCellAccess } from './ArrayCell';

const CELL_GAP = 3;
const MIN_VALUE_LENGTH = 2;
const REGULAR_CELL = { fontSize: 16, padding: 10 };
const DENSE_CELL = { fontSize: 14, padding: 7 };

export function listCells(variable: TraceArray | TraceMatrix): TraceCell[] {
  return variable.kind === 'array' ? variable.cells : variable.rows.flat();
}

const IndexLabel = memo(function IndexLabel(props: { index: number; width: number }): ReactElement {
  return (
    <Text
      variant="badge"
      font="code"
      color="secondaryText"
      isCentered
      style={{ width: props.width }}
    >
      {props.index}
    </Text>
  );
});

interface CellLayout {
  cellSize: { width: number; minHeight: number; fontSize: number };
  nameWidth: number;
}

function NameLabel({ name, width }: { name: string; width: number }): ReactElement {
  return (
    <Text variant="small" font="codeBold" isCentered style={{ width }}>
      {name}
    </Text>
  );
}

function ArrayCells({ name, cells, cellSize, nameWidth }: TraceArray & CellLayout): ReactElement {
  const indexLabelHeight = TEXT_VARIANTS.badge.lineHeight * useWindowDimensions().fontScale;
  return (
    <Row style={styles.array}>
      <View style={[styles.arrayName, { height: cellSize.minHeight, marginTop: indexLabelHeight }]}>
        <NameLabel name={name} width={nameWidth} />
      </View>
      <Row canWrap style={styles.wrappingCells}>
        {cells.map((cell, index) => (
          <View key={index}>
            <IndexLabel index={index} width={cellSize.width} />
            <ArrayCell value={cell.value} access={getCellAccess(cell)} {...cellSize} />
          </View>
        ))}
      </Row>
    </Row>
  );
}

function MatrixGrid({ name, rows, cellSize, nameWidth }: TraceMatrix & CellLayout): ReactElement {
  return (
    <AutoScrollView horizontal cueColor="surface">
      <View style={styles.cells}>
        <Row style={styles.cells}>
          <NameLabel name={name} width={nameWidth} />
          {rows[0]?.map((_cell, index) => (
            <IndexLabel key={index} index={index} width={cellSize.width} />
          ))}
        </Row>
        {rows.map((cells, rowIndex) => (
          <Row key={rowIndex} style={styles.cells}>
            <IndexLabel index={rowIndex} width={nameWidth} />
            {cells.map((cell, index) => (
              <ArrayCell
                key={index}
                value={cell.value}
                access={getCellAccess(cell)}
                {...cellSize}
              />
            ))}
          </Row>
        ))}
      </View>
    </AutoScrollView>
  );
}

interface ArrayViewProps {
  variable: TraceArray | TraceMatrix;
}

/** An array as indexed cells, or a matrix as a grid. */
export const ArrayView = memo(function ArrayView({ variable }: ArrayViewProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { fontSize, padding } = useIsShortWindow() ? DENSE_CELL : REGULAR_CELL;
  const valueLength = Math.max(
    MIN_VALUE_LENGTH,
    ...listCells(variable).map(({ value }) => value.length)
  );
  const layout: CellLayout = {
    cellSize: {
      width: getCodeWidth(valueLength, fontSize * fontScale) + 2 * padding,
      minHeight: fontSize * fontScale + 2 * padding,
      fontSize,
    },
    nameWidth: getCodeWidth(variable.name.length, fontSize * fontScale) + SPACING.xs,
  };
  return (
    <View
      accessible
      role="group"
      aria-label={describeVariable(variable)}
      style={variable.kind === 'array' ? styles.fullWidth : styles.contentWidth}
    >
      {variable.kind === 'array' ? (
        <ArrayCells {...variable} {...layout} />
      ) : (
        <MatrixGrid {...variable} {...layout} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  contentWidth: { maxWidth: '100%' },
  array: { alignItems: 'flex-start', gap: SPACING.xs },
  arrayName: { justifyContent: 'center' },
  wrappingCells: { flex: 1, gap: CELL_GAP },
  cells: { gap: CELL_GAP },
});
