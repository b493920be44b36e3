import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TONES, type Tone } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../constants/typography';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useThemeColors } from './useThemeColors';

interface BadgeProps {
  label: string;
  tone?: Tone;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  isLarge?: boolean;
}

export function Badge({
  label,
  tone = 'accent',
  leadingIcon,
  trailingIcon,
  isLarge = false,
}: BadgeProps): ReactElement {
  const colors = useThemeColors();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      gap="xs"
      style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[background] }]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={14} color={foreground} />}
      <Text
        variant={isLarge ? 'caption' : 'badge'}
        font="semibold"
        color={foreground}
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.card },
  large: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
