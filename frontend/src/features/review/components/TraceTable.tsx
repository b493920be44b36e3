import type { TraceRun, TraceStep } from '@dry-run/engine';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../../../constants/layout';
import { TEXT_VARIANTS } from '../../../../constants/typography';
import { AutoScrollView } from '../../../components/AutoScrollView';
import { useThemeColors } from '../../../components/ui';
import { useScrollIntoView } from '../../../components/useScrollIntoView';
import { getCodeWidth } from '../../task/codeMetrics';
import { usePlayback } from '../hooks/usePlayback';
import { buildTraceColumns } from '../traceTable';
import {
  MAX_TABLE_FONT_SCALE,
  ROW_HEIGHT,
  TraceTableHeader,
  TraceTableRow,
  type SizedColumn,
} from './TraceTableRow';

function buildSizedColumns(run: TraceRun, fontScale: number): SizedColumn[] {
  const fontSize = TEXT_VARIANTS.small.fontSize * Math.min(fontScale, MAX_TABLE_FONT_SCALE);
  return buildTraceColumns(run).map(column => {
    const { title, cells } = column;
    const maxLength = cells.reduce((length, cell) => Math.max(length, cell.length), title.length);
    return { ...column, width: getCodeWidth(maxLength + 1, fontSize) + SPACING.sm };
  });
}

/** One row per step, as in an exam. Pressing a row seeks to its step. */
export function TraceTable(): ReactElement {
  const { run, step, stepIndex, seekTo } = usePlayback(state => state);
  const colors = useThemeColors();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const columns = useMemo(() => buildSizedColumns(run, fontScale), [run, fontScale]);
  const width = columns.reduce((sum, column) => sum + column.width, 0);
  const height = Math.min((run.steps.length + 1) * ROW_HEIGHT, windowHeight);
  const [visibleHeight, setVisibleHeight] = useState(0);

  const listRef = useRef<FlatList<TraceStep>>(null);
  const trackingProps = useScrollIntoView(
    'y',
    { start: stepIndex * ROW_HEIGHT, end: (stepIndex + 1) * ROW_HEIGHT, margin: ROW_HEIGHT },
    (offset, animated) => listRef.current?.scrollToOffset({ offset, animated })
  );

  return (
    <View
      onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
      style={[styles.table, { height, backgroundColor: colors.surface }]}
    >
      <AutoScrollView horizontal cueColor="surface" contentContainerStyle={styles.growing}>
        <View style={[styles.growing, { width, height: visibleHeight }]}>
          <TraceTableHeader columns={columns} />
          {/* FlashList estimates unmeasured rows; getItemLayout makes a jump to any step exact. */}
          <FlatList
            ref={listRef}
            data={run.steps}
            extraData={stepIndex}
            getItemLayout={(_steps, index) => ({
              index,
              length: ROW_HEIGHT,
              offset: index * ROW_HEIGHT,
            })}
            renderItem={({ index }) => (
              <TraceTableRow
                columns={columns}
                stepIndex={index}
                currentStep={index === stepIndex ? step : undefined}
                onSelect={seekTo}
              />
            )}
            windowSize={3}
            nestedScrollEnabled
            {...trackingProps}
          />
        </View>
      </AutoScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1, overflow: 'hidden', borderRadius: RADIUS.card },
  growing: { flexGrow: 1 },
});
