import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../../constants/colors';
import { RADIUS } from '../../../constants/layout';
import type { FontName } from '../../../constants/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useThemeColors } from './useThemeColors';

type TileContent = { icon: IconName } | { text: string; font?: FontName };
type IconTileProps = TileContent & { tone?: Tone; size?: number; isRound?: boolean };

/** A decorative tinted square that holds an icon or a few characters. */
export function IconTile({
  tone = 'accent',
  size = 36,
  isRound = false,
  ...content
}: IconTileProps): ReactElement {
  const colors = useThemeColors();
  const { foreground, background } = TONES[tone];
  const borderRadius = isRound ? RADIUS.pill : Math.max(RADIUS.key, size / 4);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color={foreground} />
      ) : (
        <Text variant="label" font={content.font} color={foreground} allowFontScaling={false}>
          {content.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
