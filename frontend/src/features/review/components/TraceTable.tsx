import type { Lang, TraceRun, TraceStep } from '@dry-run/engine';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACING } from '../../../../constants/layout';
import { TEXT_VARIANTS } from '../../../../constants/typography';
import { useThemeColors } from '../../../components/ui';
import { useScrollIntoView } from '../../../components/useScrollIntoView';
import { getCodeWidth } from '../../task/codeMetrics';
import type { Playback } from '../hooks/usePlayback';
import { buildTraceColumns } from '../traceTable';
import {
  MAX_TABLE_FONT_SCALE,
  ROW_HEIGHT,
  TraceTableHeader,
  TraceTableRow,
  type SizedColumn,
} from './TraceTableRow';

function buildSizedColumns(run: TraceRun, lang: Lang, fontScale: number): SizedColumn[] {
  const fontSize = TEXT_VARIANTS.small.fontSize * Math.min(fontScale, MAX_TABLE_FONT_SCALE);
  return buildTraceColumns(run, lang).map(column => {
    const { title, cells } = column;
    const maxLength = cells.reduce((length, cell) => Math.max(length, cell.length), title.length);
    return { ...column, width: getCodeWidth(maxLength, fontSize) + SPACING.md };
  });
}

interface TraceTableProps {
  playback: Playback;
  lang: Lang;
}

/** One row per step, as in an exam. Pressing a row seeks to its step. */
export function TraceTable({ playback, lang }: TraceTableProps): ReactElement {
  const { run, runIndex, step, stepIndex, seekTo } = playback;
  const colors = useThemeColors();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const columns = useMemo(() => buildSizedColumns(run, lang, fontScale), [run, lang, fontScale]);
  const width = columns.reduce((sum, column) => sum + column.width, 0);
  const height = Math.min((run.steps.length + 1) * ROW_HEIGHT, windowHeight);

  const listRef = useRef<FlatList<TraceStep>>(null);
  const trackingProps = useScrollIntoView(
    'y',
    { start: stepIndex * ROW_HEIGHT, end: (stepIndex + 1) * ROW_HEIGHT, margin: ROW_HEIGHT },
    (offset, animated) => listRef.current?.scrollToOffset({ offset, animated })
  );
  const selectStep = useCallback(
    (index: number) => seekTo({ runIndex, stepIndex: index }),
    [runIndex, seekTo]
  );

  return (
    <View
      style={[
        styles.table,
        { height, borderColor: colors.border, backgroundColor: colors.surface },
      ]}
    >
      <ScrollView
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.growing}
      >
        <View style={[styles.growing, { width }]}>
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
                onSelect={selectStep}
              />
            )}
            windowSize={3}
            nestedScrollEnabled
            {...trackingProps}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1, overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.button },
  growing: { flexGrow: 1 },
});
