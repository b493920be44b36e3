import { useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import type { ContentRange } from './scrollOffset';
import { useScrollIntoView } from './useScrollIntoView';

const CONTENT_START: ContentRange = { start: 0, end: 0, margin: 0 };

interface AutoScrollViewProps extends ScrollViewProps {
  visibleRange?: ContentRange;
}

/** Scrolls `visibleRange` into view when it changes, and leaves the user free to scroll away. */
export function AutoScrollView({
  visibleRange = CONTENT_START,
  ...scrollViewProps
}: AutoScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const axis = scrollViewProps.horizontal ? 'x' : 'y';
  const trackingProps = useScrollIntoView(axis, visibleRange, (offset, animated) =>
    scrollViewRef.current?.scrollTo({ [axis]: offset, animated })
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      nestedScrollEnabled
      persistentScrollbar
      alwaysBounceHorizontal={false}
      alwaysBounceVertical={false}
      {...scrollViewProps}
      {...trackingProps}
    />
  );
}
