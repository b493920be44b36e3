import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/layout';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { LabeledAction } from './TextButton';
import { useThemeColors } from './useThemeColors';
import { WindowDots } from './WindowDots';

const PICTURE_LINE_WIDTHS = [84, 56, 68];

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        <View
          style={[styles.window, { borderColor: colors.border, backgroundColor: colors.listing }]}
        >
          <WindowDots />
          {PICTURE_LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, { width, backgroundColor: colors.border }]} />
          ))}
        </View>
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={52} isRound />
        </View>
      </View>
      <Column gap="xs" style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text variant="small" color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} isCompact />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xxl },
  picture: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  window: {
    width: 144,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    transform: [{ rotate: '-3deg' }],
  },
  line: { height: 8, borderRadius: RADIUS.pill },
  icon: { position: 'absolute', right: 0, bottom: 0 },
  text: { alignSelf: 'stretch' },
});
