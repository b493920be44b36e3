import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../../../constants/colors';
import { CONTENT_COLUMN, HIDDEN, RADIUS, SPACING } from '../../../constants/layout';
import { useThemeColors } from './useThemeColors';

interface BottomPanelProps extends PropsWithChildren {
  color?: ColorName;
  /** Omits the bottom safe-area inset, which the tab bar already covers. */
  isAboveTabBar?: boolean;
  /** Omits the rounded corners and the shadow, so that the two panels read as one. */
  isBelowFooter?: boolean;
}

/** A full-width panel with rounded top corners at the bottom edge. */
export function BottomPanel({
  color = 'surface',
  isAboveTabBar = false,
  isBelowFooter = false,
  children,
}: BottomPanelProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const themedStyle = {
    paddingBottom: isAboveTabBar ? 0 : Math.max(insets.bottom, SPACING.sm),
    backgroundColor: colors[color],
  };
  // The line keeps the edge visible in the dark theme, where the shadow is not.
  const boxShadow = `0 -1px 0 ${colors.border}, 0 -2px 10px ${colors.shadow}`;
  const edgeStyle = [styles.roundedTop, { boxShadow }];
  return <View style={[styles.panel, themedStyle, !isBelowFooter && edgeStyle]}>{children}</View>;
}

/** Lets a Notice limit its text size in a footer, which cannot scroll. */
export const IsInFooterContext = createContext(false);

interface ScreenFooterProps extends Omit<BottomPanelProps, 'isBelowFooter'> {
  /** Keeps the footer mounted, so that showing it is quick. */
  isHidden?: boolean;
}

/** Holds a screen's main actions, and stays above the keyboard. */
export function ScreenFooter({
  isHidden = false,
  color,
  isAboveTabBar,
  children,
}: ScreenFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const coveredInset = Math.max(insets.bottom - SPACING.sm, 0);
  // KeyboardStickyView would add the inset for the zero-height keyboard of the answer field on iOS.
  const keyboardStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(keyboardOffset.get() + coveredInset, 0) }],
  }));
  return (
    <Animated.View style={[keyboardStyle, isHidden && HIDDEN]}>
      <BottomPanel color={color} isAboveTabBar={isAboveTabBar}>
        <View style={styles.content}>
          <IsInFooterContext value>{children}</IsInFooterContext>
        </View>
      </BottomPanel>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  roundedTop: { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
});
