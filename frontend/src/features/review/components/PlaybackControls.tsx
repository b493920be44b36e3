import { selectionAsync } from 'expo-haptics';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../../../constants/layout';
import {
  Button,
  IconButton,
  Row,
  ScreenFooter,
  useThemeColors,
  type IconName,
} from '../../../components/ui';
import { usePlayback } from '../hooks/usePlayback';
import { Scrubber } from './Scrubber';

function getPlayAction(isPlaying: boolean, isAtEnd: boolean): { icon: IconName; label: string } {
  if (isPlaying) {
    return { icon: 'pause', label: 'Pause' };
  }
  return isAtEnd ? { icon: 'rotate-ccw', label: 'Play again' } : { icon: 'play', label: 'Play' };
}

function PlaybackButtons(): ReactElement {
  const colors = useThemeColors();
  const isPlaying = usePlayback(state => state.isPlaying);
  const isAtStart = usePlayback(state => state.stepIndex === 0);
  const isAtEnd = usePlayback(state => state.isAtEnd);
  const nextRunIndex = usePlayback(state => state.nextRunIndex);
  const seekTo = usePlayback(state => state.seekTo);
  const skipSteps = usePlayback(state => state.skipSteps);
  const togglePlayback = usePlayback(state => state.togglePlayback);

  function pressStepButton(stepCount: number): void {
    void selectionAsync();
    skipSteps(stepCount);
  }

  function getForwardAction(): ComponentProps<typeof Button> {
    if (isAtEnd && nextRunIndex !== null) {
      return { label: 'Next run', onPress: () => seekTo({ runIndex: nextRunIndex, stepIndex: 0 }) };
    }
    return {
      label: isAtEnd ? 'End' : 'Step',
      trailingIcon: isAtEnd ? 'check' : 'chevron-right',
      isDisabled: isAtEnd,
      onPress: () => pressStepButton(1),
    };
  }

  return (
    <Row gap="md">
      <Button
        label="Back"
        variant="secondary"
        leadingIcon="chevron-left"
        isDisabled={isAtStart}
        onPress={() => pressStepButton(-1)}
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
  );
}

export function PlaybackControls(): ReactElement {
  return (
    <ScreenFooter>
      <View style={styles.controls}>
        <Scrubber />
        <PlaybackButtons />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target overlaps the footer's padding.
  controls: { marginTop: -SPACING.md },
  stepButton: { flex: 1 },
  playButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: RADIUS.button },
});
