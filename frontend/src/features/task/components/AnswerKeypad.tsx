import { selectionAsync } from 'expo-haptics';
import { type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../constants/layout';
import { Column, Icon, Row, Text, Touchable, useThemeColors } from '../../../components/ui';

/** Half the gap between keys. It is drawn as a border, so that it is part of the touch target. */
const KEY_INSET = 3;

const MIN_KEYPAD_WIDTH = 7 * MIN_TOUCH_SIZE;

const KEY_NAMES: Record<string, string> = { '-': 'Minus', '.': 'Decimal point' };

interface KeyProps extends PropsWithChildren {
  label: string;
  onPress: () => void;
}

function Key({ label, onPress, children }: KeyProps): ReactElement {
  const colors = useThemeColors();

  function pressKey(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      onPress={pressKey}
      style={[styles.key, { borderColor: colors.surface, backgroundColor: colors.fill }]}
    >
      {children}
    </Touchable>
  );
}

interface AnswerKeypadProps {
  onCharacter: (character: string) => void;
  onBackspace: () => void;
}

export function AnswerKeypad({ onCharacter, onBackspace }: AnswerKeypadProps): ReactElement {
  // On a narrow screen the keypad extends into the footer's padding, to keep its keys 44 wide.
  const footerWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const marginHorizontal = Math.min(-KEY_INSET, (footerWidth - MIN_KEYPAD_WIDTH) / 2);

  function renderCharacterKey(character: string): ReactElement {
    return (
      <Key
        key={character}
        label={KEY_NAMES[character] ?? character}
        onPress={() => onCharacter(character)}
      >
        <Text variant="title" font="code" allowFontScaling={false}>
          {character}
        </Text>
      </Key>
    );
  }

  return (
    <Column style={{ marginHorizontal, marginVertical: -KEY_INSET }}>
      <Row>
        {['1', '2', '3', '4', '5', '-'].map(renderCharacterKey)}
        <Key label="Backspace" onPress={onBackspace}>
          <Icon name="delete" />
        </Key>
      </Row>
      <Row>
        {['6', '7', '8', '9', '0', '.'].map(renderCharacterKey)}
        <Key label="Space" onPress={() => onCharacter(' ')}>
          <Text variant="badge" allowFontScaling={false} style={styles.spaceLabel}>
            space
          </Text>
        </Key>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    height: 46 + 2 * KEY_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: KEY_INSET,
    borderRadius: RADIUS.key + KEY_INSET,
  },
  spaceLabel: { fontSize: 10.5, letterSpacing: -0.2 },
});
