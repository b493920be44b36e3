import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUTTON_HEIGHT, CONTENT_COLUMN, SPACING } from '../../../constants/layout';
import { useThemeColors } from './useThemeColors';

/** Keeps a focused field and its error above a one-button footer that follows the keyboard. */
const FOCUSED_FIELD_OFFSET = 3 * BUTTON_HEIGHT;

/** Holds a ScreenHeader, then a ScreenBody or a list, then optionally a ScreenFooter. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const colors = useThemeColors();
  return <View style={[styles.screen, { backgroundColor: colors.background }]}>{children}</View>;
}

interface ScreenBodyProps extends PropsWithChildren {
  isRefreshing?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
}

export function ScreenBody({
  isRefreshing = false,
  onRefresh,
  children,
}: ScreenBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      style={styles.screen}
      contentContainerStyle={styles.scrollContent}
    >
      <View style={[styles.body, { paddingBottom: SPACING.lg + insets.bottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
