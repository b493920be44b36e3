import NativeSlider from '@react-native-community/slider';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../constants/layout';
import { useThemeColors } from './useThemeColors';

interface SliderProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** On iOS, the slider's host view hides its value and adjustment gestures from VoiceOver. */
function VoiceOverAdjustable({
  value,
  min,
  max,
  onChange,
  children,
}: PropsWithChildren<SliderProps>): ReactElement {
  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const isIncrement = nativeEvent.actionName === 'increment';
    onChange(isIncrement ? Math.min(value + 1, max) : Math.max(value - 1, min));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-valuetext={String(value)}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={adjustValue}
      style={styles.slider}
    >
      {children}
    </View>
  );
}

/** An integer slider that takes the free width of its row. */
export function Slider(props: SliderProps): ReactElement {
  const { label, value, min, max, onChange } = props;
  const colors = useThemeColors();
  const slider = (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colors.scoreMedium}
      maximumTrackTintColor={colors.border}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
  return Platform.OS === 'ios' ? (
    <VoiceOverAdjustable {...props}>{slider}</VoiceOverAdjustable>
  ) : (
    slider
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
