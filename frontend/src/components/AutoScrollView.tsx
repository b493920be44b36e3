import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { OverflowCue } from './OverflowCue';
import type { ContentRange } from './scrollOffset';
import { useScrollIntoView } from './useScrollIntoView';

const CONTENT_START: ContentRange = { start: 0, end: 0, margin: 0 };

/** The content's own padding, which hides nothing when it overflows. */
const OVERFLOW_TOLERANCE = SPACING.md;

interface ScrollMetrics {
  offset: number;
  viewportSize: number;
  contentSize: number;
}

interface AutoScrollViewProps extends Pick<
  ScrollViewProps,
  'horizontal' | 'style' | 'contentContainerStyle' | 'children'
> {
  /** Scrolled into view whenever it changes; the user is then free to scroll away. */
  visibleRange?: ContentRange;
  /** The background of the OverflowCue, which shows while more content follows. */
  cueColor: ColorName;
}

/** A scroll view that is as tall as its content, or as its parent allows. */
export function AutoScrollView({
  visibleRange = CONTENT_START,
  cueColor,
  horizontal,
  style,
  contentContainerStyle,
  children,
}: AutoScrollViewProps): ReactElement {
  const axis = horizontal ? 'x' : 'y';
  const dimension = axis === 'x' ? 'width' : 'height';
  const scrollViewRef = useRef<ScrollView>(null);
  const tracking = useScrollIntoView(axis, visibleRange, (offset, animated) =>
    scrollViewRef.current?.scrollTo({ [axis]: offset, animated })
  );
  const metricsRef = useRef<ScrollMetrics>({ offset: 0, viewportSize: Infinity, contentSize: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    const { offset, viewportSize, contentSize } = Object.assign(metricsRef.current, changes);
    setHasOverflow(contentSize - offset - viewportSize > OVERFLOW_TOLERANCE);
  }

  return (
    <View style={[styles.container, style]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal={horizontal}
        nestedScrollEnabled
        alwaysBounceHorizontal={false}
        alwaysBounceVertical={false}
        scrollEventThrottle={tracking.scrollEventThrottle}
        onLayout={event => {
          tracking.onLayout(event);
          updateMetrics({ viewportSize: event.nativeEvent.layout[dimension] });
        }}
        onScroll={event => {
          tracking.onScroll(event);
          updateMetrics({ offset: event.nativeEvent.contentOffset[axis] });
        }}
        onContentSizeChange={(width, height) =>
          updateMetrics({ contentSize: { width, height }[dimension] })
        }
        style={styles.scrollView}
        contentContainerStyle={contentContainerStyle}
      >
        {children}
      </ScrollView>
      {hasOverflow && <OverflowCue axis={axis} color={cueColor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  // By default a ScrollView grows to the greatest height that its parent may have.
  scrollView: { flexGrow: 0 },
});
