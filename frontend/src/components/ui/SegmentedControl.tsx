import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../constants/typography';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useThemeColors } from './useThemeColors';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `fill` suits a card or footer, and `border` the screen's background. */
  trackColor?: 'fill' | 'border';
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  trackColor = 'fill',
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useThemeColors();

  function selectSegment(segment: Segment<Value>): void {
    void selectionAsync();
    onChange(segment.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectSegment(segment)}
            style={[
              styles.segment,
              { borderColor: colors[trackColor] },
              isSelected && { backgroundColor: colors.surface },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
              isCentered
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.button },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.button,
  },
});
