import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../../constants/colors';
import { MIN_TOUCH_SIZE } from '../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../constants/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabeledAction {
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  isDisabled = false,
}: TextButtonProps): ReactElement {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Text
        variant="label"
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        color={isDisabled ? 'secondaryText' : color}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
