import { useDeferredValue, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '../../../../constants/layout';

const STAGE_DELAY_MS = 110;
const START_OFFSET = 16;

/** Fades `children` in after the earlier stages. Reanimated skips this when motion is reduced. */
export function StagedEntrance({
  stageIndex,
  children,
}: PropsWithChildren<{ stageIndex: number }>): ReactElement {
  // A later stage renders after the first has been painted.
  const isRendered = useDeferredValue(true, stageIndex === 0);
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: START_OFFSET * (1 - progress.get()) }],
  }));

  useEffect(() => {
    progress.set(withDelay(stageIndex * STAGE_DELAY_MS, withTiming(1)));
  }, [progress, stageIndex]);

  return (
    <Animated.View style={[styles.stage, entranceStyle]}>{isRendered && children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACING.md },
});
