import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../../constants/layout';
import { useThemeColors } from './useThemeColors';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called by a press on the backdrop, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
}

/** A modal with a dimmed backdrop, open while it is mounted. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.overlay,
          { paddingTop: insets.top + SPACING.xxl, backgroundColor: colors.backdrop },
          style,
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
});
