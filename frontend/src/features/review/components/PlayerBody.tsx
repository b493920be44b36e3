import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CONTENT_COLUMN, SPACING } from '../../../../constants/layout';
import { usePlayback } from '../hooks/usePlayback';

const PANE_MARGIN = SPACING.sm;

interface PlayerBodyProps extends PropsWithChildren {
  /** Renders the panes below `children`, given the height that is visible at once. */
  renderPanes: (maxHeight: number) => ReactNode;
}

/** Opens on `children`, and scrolls them away as far as the panes need once the user steps. */
export function PlayerBody({ renderPanes, children }: PlayerBodyProps): ReactElement {
  const actionCount = usePlayback(state => state.actionCount);
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (actionCount > 0 && contentHeight > viewportHeight) {
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }, [actionCount, contentHeight, viewportHeight, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={styles.scrollView}
    >
      <View style={styles.content}>
        {children}
        {renderPanes(viewportHeight - 2 * PANE_MARGIN)}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    gap: PANE_MARGIN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: PANE_MARGIN,
  },
});
