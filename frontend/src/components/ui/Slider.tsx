import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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

/** An integer slider that takes the free width of its row. */
export function Slider({ label, value, min, max, onChange }: SliderProps): ReactElement {
  const colors = useThemeColors();
  return (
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
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
