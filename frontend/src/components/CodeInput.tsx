import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../constants/typography';
import { Column, FieldError, Row, Text, useThemeColors } from './ui';

interface CodeInputProps extends Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  label: string;
  length: number;
  value: string;
  errorMessage?: string;
  /** Reduces typed or pasted text to the characters of a code. */
  normalizeText: (text: string) => string;
  onChange: (value: string) => void;
}

/** One cell per character, under an invisible field that receives typing, paste and autofill. */
export function CodeInput({
  label,
  length,
  value,
  errorMessage,
  normalizeText,
  onChange,
  ...inputProps
}: CodeInputProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;

  function changeText(text: string): void {
    // A whole code that is pasted after some characters replaces them.
    const appendedCode = text.startsWith(value) ? normalizeText(text.slice(value.length)) : '';
    const code = appendedCode.length >= length ? appendedCode : normalizeText(text);
    onChange(code.slice(0, length));
  }

  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                {
                  borderColor: index === activeIndex ? colors.accent : colors.border,
                  backgroundColor: colors.surface,
                },
              ]}
            >
              <Text variant="display" font="codeBold" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCorrect={false}
          spellCheck={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
        />
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
