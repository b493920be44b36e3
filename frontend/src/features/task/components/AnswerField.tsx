import { MAX_ANSWER_LENGTH } from '@dry-run/domain';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../constants/layout';
import { FIXED_BAR_FONT_SCALE, FONTS } from '../../../../constants/typography';
import { Row, Text, Touchable, useThemeColors } from '../../../components/ui';

interface AnswerFieldProps {
  value: string;
  /** False while the system keyboard is in use. */
  isKeypadShown: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
  onToggleKeypad: () => void;
}

export function AnswerField({
  value,
  isKeypadShown,
  onChange,
  onSubmit,
  onToggleKeypad,
}: AnswerFieldProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Row style={[styles.field, { borderColor: colors.accent }]}>
      <TextInput
        // showSoftInputOnFocus applies at the next focus, which remounting with autoFocus causes.
        key={String(isKeypadShown)}
        autoFocus
        showSoftInputOnFocus={!isKeypadShown}
        // The keypad edits only the end of the answer, so the caret stays there.
        selection={isKeypadShown ? { start: value.length, end: value.length } : undefined}
        aria-label="Your answer"
        placeholder="Your answer"
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_ANSWER_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="done"
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      <Touchable
        aria-label={isKeypadShown ? 'abc, use the full keyboard' : '123, use the keypad'}
        onPress={onToggleKeypad}
        style={styles.toggle}
      >
        <Text variant="label" color="secondaryText" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
          {isKeypadShown ? 'abc' : '123'}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1.5, borderRadius: RADIUS.button },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 0,
    paddingLeft: SPACING.md,
    fontFamily: FONTS.code,
    fontSize: 18,
  },
  toggle: {
    minWidth: 52,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
