import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../../constants/layout';
import { FONTS } from '../../../constants/typography';
import { FieldError } from './FieldError';
import { Column } from './Flex';
import { Text } from './Text';
import { useThemeColors } from './useThemeColors';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const borderColor = errorMessage ? colors.destructive : validBorderColor;
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { borderColor, color: colors.text, backgroundColor: colors.surface }]}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {errorMessage === undefined && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
