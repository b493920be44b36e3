import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorPair } from '../../../constants/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../constants/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useThemeColors } from './useThemeColors';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'fill' },
  surface: { foreground: 'text', background: 'surface' },
  destructive: { foreground: 'onBrand', background: 'destructiveFill' },
  onBrand: { foreground: 'ink', background: 'onBrand' },
} as const satisfies Record<string, ColorPair>;

const DISABLED_COLORS: ColorPair = { foreground: 'secondaryText', background: 'border' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  leadingIcon,
  trailingIcon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { foreground, background } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={18} color={foreground} />}
      <Text
        variant={isCompact ? 'label' : 'heading'}
        color={foreground}
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          style={[StyleSheet.absoluteFill, styles.spinner, { backgroundColor: colors[background] }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
  spinner: { borderRadius: RADIUS.button },
});
