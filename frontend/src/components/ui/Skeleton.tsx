import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { SPACING } from '../../../constants/layout';
import { Card } from './Card';

interface SkeletonProps {
  /** The height of each card of the layout that is loading, from the top. */
  blockHeights: readonly number[];
}

export function Skeleton({ blockHeights }: SkeletonProps): ReactElement {
  const isFocused = useIsFocused();
  const opacity = useSharedValue(1);

  // A screen in the background does not load, so its skeleton would animate indefinitely.
  useEffect(() => {
    opacity.set(isFocused ? withRepeat(withTiming(0.5, { duration: 800 }), -1, true) : 1);
  }, [isFocused, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.blocks, { opacity }]}
    >
      {blockHeights.map((height, index) => (
        <Card key={index} color="border" style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.md },
  block: { padding: 0 },
});
