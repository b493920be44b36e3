import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import { Row, Slider, Text } from '../../../components/ui';
import { formatStepCounter } from '../describeStep';
import { usePlayback } from '../hooks/usePlayback';

/** Reserves the counter's width, so that the slider does not resize during a drag. */
const COUNTER_CHARACTER_WIDTH = 7.6;

export function Scrubber(): ReactElement {
  const { run, stepIndex, seekTo } = usePlayback(state => state);
  const stepCount = run.steps.length;
  const fontScale = Math.min(useWindowDimensions().fontScale, FIXED_BAR_FONT_SCALE);
  const counterWidth =
    formatStepCounter(stepCount - 1, run).length * COUNTER_CHARACTER_WIDTH * fontScale;

  function selectStep(stepNumber: number): void {
    const selectedIndex = Math.round(stepNumber) - 1;
    if (selectedIndex !== stepIndex) {
      void selectionAsync();
      seekTo({ stepIndex: selectedIndex });
    }
  }

  return (
    <Row gap="sm" style={styles.scrubber}>
      {stepCount > 1 && (
        <Slider
          label="Current step"
          value={stepIndex + 1}
          min={1}
          max={stepCount}
          onChange={selectStep}
        />
      )}
      <Text
        variant="label"
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        style={[styles.counter, { minWidth: counterWidth }]}
      >
        {formatStepCounter(stepIndex, run)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  scrubber: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  counter: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
