import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../constants/typography';
import { Divider } from './Divider';
import { Row } from './Flex';
import { Text } from './Text';
import { useThemeColors } from './useThemeColors';

/** The bar under the status bar, for a header with custom content. */
export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: colors.surface }}>
      <Row gap="sm" style={styles.bar}>
        {children}
      </Row>
      <Divider />
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  /** Usually a BackButton. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <HeaderBar>
      {leading}
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, minHeight: 58, paddingHorizontal: SPACING.lg },
  title: { flexGrow: 1, flexShrink: 1 },
});
