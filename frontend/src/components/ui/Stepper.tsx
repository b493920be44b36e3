import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../constants/typography';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useThemeColors } from './useThemeColors';

const REPEAT_INTERVAL_MS = 80;

interface StepButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onStep: () => void;
}

/** Steps once on a press, and repeatedly during a long press. */
function StepButton({ icon, label, isDisabled, onStep }: StepButtonProps): ReactElement {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(() => (isDisabled ? setIsRepeating(false) : onStep()));

  useEffect(() => {
    if (!isRepeating) {
      return;
    }
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRepeating]);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onStep}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      style={styles.button}
    >
      <Icon name={icon} color={isDisabled ? 'outline' : 'text'} />
    </Touchable>
  );
}

interface StepperProps {
  /** The plural noun for what is counted, read as "Fewer tasks" and "More tasks". */
  unit: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ unit, value, min, max, onChange }: StepperProps): ReactElement {
  const colors = useThemeColors();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${nextValue} ${unit}`);
  }

  return (
    <Row style={[styles.stepper, { backgroundColor: colors.fill }]}>
      <StepButton
        icon="minus"
        label={`Fewer ${unit}`}
        isDisabled={value <= min}
        onStep={() => changeValue(value - 1)}
      />
      <Text
        role="status"
        aria-label={`${value} ${unit}`}
        variant="heading"
        maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
        isCentered
        style={styles.value}
      >
        {value}
      </Text>
      <StepButton
        icon="plus"
        label={`More ${unit}`}
        isDisabled={value >= max}
        onStep={() => changeValue(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: RADIUS.button },
  button: {
    width: MIN_TOUCH_SIZE,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { minWidth: 28 },
});
