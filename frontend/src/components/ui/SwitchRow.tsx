import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS } from '../../../constants/layout';
import { ListRow } from './ListRow';
import { useThemeColors } from './useThemeColors';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is a switch as a whole, so that its label is part of the touch target. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.brand : colors.outline }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.onBrand }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, paddingRight: 2 + THUMB_TRAVEL, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
