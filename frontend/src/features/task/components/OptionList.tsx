import { selectionAsync } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { TONES, type ColorPair } from '../../../../constants/colors';
import { RADIUS, SPACING } from '../../../../constants/layout';
import { RadioIndicator } from '../../../components/RadioRow';
import {
  Column,
  Icon,
  Text,
  Touchable,
  useThemeColors,
  type IconName,
} from '../../../components/ui';
import { getOptionLetter } from '../optionLetters';

type OptionState = 'unselected' | 'selected' | 'correct' | 'incorrect';

const APPEARANCES: Record<OptionState, ColorPair & { icon?: IconName; verdict?: string }> = {
  unselected: { foreground: 'text', background: 'surface' },
  selected: TONES.accent,
  correct: { ...TONES.correct, icon: 'check-circle', verdict: 'correct answer' },
  incorrect: { ...TONES.warning, icon: 'x-circle', verdict: 'incorrect' },
};

const SHAKE_OFFSETS = [-8, 8, -4, 4, 0];

interface OptionProps {
  letter: string;
  text: string;
  state: OptionState;
  isSelected: boolean;
  onSelect?: (option: string) => void;
}

function Option({ letter, text, state, isSelected, onSelect }: OptionProps): ReactElement {
  const colors = useThemeColors();
  const translateX = useSharedValue(0);
  const { foreground, background, icon, verdict } = APPEARANCES[state];

  useEffect(() => {
    if (state === 'incorrect') {
      translateX.set(
        withSequence(...SHAKE_OFFSETS.map(offset => withTiming(offset, { duration: 60 })))
      );
    }
  }, [state, translateX]);

  function selectOption(): void {
    void selectionAsync();
    onSelect?.(text);
  }

  return (
    <Animated.View style={{ transform: [{ translateX }] }}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={verdict ? `${letter}: ${text}, ${verdict}` : `${letter}: ${text}`}
        disabled={!onSelect}
        onPress={selectOption}
        style={[
          styles.option,
          {
            borderColor: colors[state === 'unselected' ? background : foreground],
            backgroundColor: colors[background],
          },
        ]}
      >
        <Text variant="label" font="bold" color={foreground}>
          {letter}
        </Text>
        <Text font="code" color={foreground} style={styles.text}>
          {text}
        </Text>
        {state === 'selected' && <RadioIndicator isSelected />}
        {icon && <Icon name={icon} color={foreground} />}
      </Touchable>
    </Animated.View>
  );
}

interface OptionListProps {
  options: readonly string[];
  /** The selected option, or an empty string. */
  given: string;
  /** Reveals the verdict. */
  expected?: string;
  /** Without it, the list is read-only. */
  onSelect?: (option: string) => void;
}

export function OptionList({ options, given, expected, onSelect }: OptionListProps): ReactElement {
  function getOptionState(option: string): OptionState {
    if (option === expected) {
      return 'correct';
    }
    if (option !== given) {
      return 'unselected';
    }
    return expected === undefined ? 'selected' : 'incorrect';
  }

  return (
    <Column role="radiogroup" aria-label="Options" gap="sm">
      {options.map((option, index) => (
        <Option
          key={option}
          letter={getOptionLetter(index)}
          text={option}
          state={getOptionState(option)}
          isSelected={option === given}
          onSelect={onSelect}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1, fontSize: 17 },
});
