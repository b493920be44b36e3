import type { TraceRun } from '@dry-run/engine';
import { useState, type ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { RADIUS, SPACING } from '../../../../constants/layout';
import { AutoScrollView } from '../../../components/AutoScrollView';
import type { ContentRange } from '../../../components/scrollOffset';
import { Column, Icon, Row, Text, Touchable, useThemeColors } from '../../../components/ui';
import { formatInlineAnswer } from '../../task/formatInlineAnswer';
import { usePlayback } from '../hooks/usePlayback';

interface RunOptionProps {
  run: TraceRun;
  isSelected: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

function RunOption({ run, isSelected, onPress, onLayout }: RunOptionProps): ReactElement {
  const colors = useThemeColors();
  const outcome = `prints ${formatInlineAnswer(run.steps.at(-1)?.output ?? '') || 'nothing'}`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${run.label}, ${outcome}`}
      onPress={onPress}
      onLayout={onLayout}
      style={[
        styles.option,
        { borderColor: colors.surface, backgroundColor: colors.surface },
        isSelected && { borderColor: colors.accent, backgroundColor: colors.accentTint },
      ]}
    >
      <Icon
        name={isSelected ? 'play-circle' : 'circle'}
        size={18}
        color={isSelected ? 'accent' : 'outline'}
      />
      <Column>
        <Text variant="small" font="codeBold">
          {run.label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {outcome}
        </Text>
      </Column>
    </Touchable>
  );
}

/** Offers one run per input of the question, each with what it prints. */
export function RunPicker({ runs }: { runs: readonly TraceRun[] }): ReactElement {
  const runIndex = usePlayback(state => state.runIndex);
  const seekTo = usePlayback(state => state.seekTo);
  const [optionRanges, setOptionRanges] = useState<Record<number, ContentRange>>({});

  function recordOptionLayout(index: number, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    const range = { start: layout.x, end: layout.x + layout.width, margin: 2 * SPACING.xxl };
    setOptionRanges(ranges => ({ ...ranges, [index]: range }));
  }

  return (
    <AutoScrollView
      horizontal
      visibleRange={optionRanges[runIndex]}
      cueColor="background"
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label="Input" gap="sm" style={styles.options}>
        {runs.map((run, index) => (
          <RunOption
            key={run.label}
            run={run}
            isSelected={index === runIndex}
            onPress={() => seekTo({ runIndex: index, stepIndex: 0 })}
            onLayout={event => recordOptionLayout(index, event)}
          />
        ))}
      </Row>
    </AutoScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  options: { paddingHorizontal: SPACING.lg },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
});
