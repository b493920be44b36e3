import { selectionAsync } from 'expo-haptics';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../../../constants/layout';
import { Column, Icon, Row, Text, Touchable, useThemeColors } from '../../../components/ui';

/** Half the gap between keys. It is drawn as a border, so that it is part of the touch target. */
const KEY_INSET = 3;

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
    <Column style={styles.keypad}>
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
  // The minimum width keeps each of the seven keys 44 wide on a 320-point screen.
  keypad: { width: '101.6%', minWidth: 7 * 44, alignSelf: 'center', marginVertical: -KEY_INSET },
  key: {
    flex: 1,
    height: 46 + 2 * KEY_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: KEY_INSET,
    borderRadius: RADIUS.key + KEY_INSET,
  },
  spaceLabel: { fontSize: 11 },
});
