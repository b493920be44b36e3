import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TONES, type Tone } from '../../../constants/colors';
import { SPACING } from '../../../constants/layout';
import { TEXT_VARIANTS } from '../../../constants/typography';
import { Card } from './Card';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type LabeledAction } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  maxFontSizeMultiplier?: number;
}

/** A tinted message that screen readers announce when it appears. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle',
  action,
  maxFontSizeMultiplier,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier ?? Infinity);
  useAnnouncement(`${title}. ${message ?? ''}`);
  return (
    <Card role="alert" color={background} style={styles.notice}>
      <View style={[styles.icon, { height: TEXT_VARIANTS.heading.lineHeight * fontScale }]}>
        <Icon name={icon} size={22} color={foreground} />
      </View>
      <Column isFlexible>
        <Text variant="heading" color={foreground} maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {message}
          </Text>
        )}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={foreground} />
          </View>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', paddingVertical: SPACING.md },
  icon: { justifyContent: 'center' },
  action: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
