import { selectionAsync } from 'expo-haptics';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import {
  Button,
  IconButton,
  Row,
  ScreenFooter,
  Slider,
  Text,
  useThemeColors,
  type IconName,
} from '../../../components/ui';
import { formatStepCounter } from '../describeStep';
import type { Playback } from '../hooks/usePlayback';

/** Reserves the counter's width, so that the slider does not resize during a drag. */
const COUNTER_CHARACTER_WIDTH = 7.6;

function getPlayAction(isPlaying: boolean, isAtEnd: boolean): { icon: IconName; label: string } {
  if (isPlaying) {
    return { icon: 'pause', label: 'Pause' };
  }
  return isAtEnd ? { icon: 'rotate-ccw', label: 'Play again' } : { icon: 'play', label: 'Play' };
}

export function PlaybackControls({ playback }: { playback: Playback }): ReactElement {
  const { run, runIndex, stepIndex, isPlaying, hasNextRun, seekTo, togglePlayback } = playback;
  const colors = useThemeColors();
  const stepCount = run.steps.length;
  const isAtEnd = stepIndex === stepCount - 1;
  const fontScale = Math.min(useWindowDimensions().fontScale, FIXED_BAR_FONT_SCALE);
  const counterWidth =
    formatStepCounter(stepCount - 1, run).length * COUNTER_CHARACTER_WIDTH * fontScale;

  function selectStep(index: number): void {
    if (index !== stepIndex) {
      void selectionAsync();
      seekTo({ runIndex, stepIndex: index });
    }
  }

  function getForwardAction(): ComponentProps<typeof Button> {
    if (isAtEnd && hasNextRun) {
      return { label: 'Next run', onPress: () => seekTo({ runIndex: runIndex + 1, stepIndex: 0 }) };
    }
    return {
      label: isAtEnd ? 'End' : 'Step',
      trailingIcon: isAtEnd ? 'check' : 'chevron-right',
      isDisabled: isAtEnd,
      onPress: () => selectStep(stepIndex + 1),
    };
  }

  return (
    <ScreenFooter>
      <View style={styles.controls}>
        <Row gap="sm" style={styles.scrubber}>
          {stepCount > 1 && (
            <Slider
              label="Current step"
              value={stepIndex + 1}
              min={1}
              max={stepCount}
              onChange={stepNumber => selectStep(Math.round(stepNumber) - 1)}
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
        <Row gap="md">
          <Button
            label="Back"
            variant="secondary"
            leadingIcon="chevron-left"
            isDisabled={stepIndex === 0}
            onPress={() => selectStep(stepIndex - 1)}
            style={styles.stepButton}
          />
          <IconButton
            {...getPlayAction(isPlaying, isAtEnd)}
            iconSize={20}
            onPress={togglePlayback}
            style={[styles.playButton, { backgroundColor: colors.fill }]}
          />
          <Button {...getForwardAction()} style={styles.stepButton} />
        </Row>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target overlaps the footer's padding.
  controls: { marginTop: -SPACING.md },
  scrubber: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  counter: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  stepButton: { flex: 1 },
  playButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: RADIUS.button },
});
