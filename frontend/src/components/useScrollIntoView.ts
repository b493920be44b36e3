import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getOffsetShowingRange, type ContentRange } from './scrollOffset';

type ScrollTrackingProps = Required<
  Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>
>;

/** Calls `scrollTo` whenever `range` or the viewport changes. Spread the result on the scroll view. */
export function useScrollIntoView(
  axis: 'x' | 'y',
  { start, end, margin }: ContentRange,
  scrollTo: (offset: number, animated: boolean) => void
): ScrollTrackingProps {
  const isMotionReduced = useReducedMotion();
  const offsetRef = useRef(0);
  const [viewportSize, setViewportSize] = useState(0);

  const showRange = useEffectEvent((range: ContentRange) => {
    const offset = getOffsetShowingRange(range, offsetRef.current, viewportSize);
    const isNear = Math.abs(offset - offsetRef.current) < viewportSize / 2;
    if (offset !== offsetRef.current) {
      scrollTo(offset, isNear && !isMotionReduced);
    }
  });

  useEffect(() => {
    if (viewportSize > 0) {
      showRange({ start, end, margin });
    }
  }, [start, end, margin, viewportSize]);

  return {
    onLayout: ({ nativeEvent: { layout } }) =>
      setViewportSize(axis === 'x' ? layout.width : layout.height),
    onScroll: ({ nativeEvent }) => {
      offsetRef.current = nativeEvent.contentOffset[axis];
    },
    scrollEventThrottle: 16,
  };
}
