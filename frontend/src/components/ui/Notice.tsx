import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../../constants/colors';
import { SPACING } from '../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../constants/typography';
import { Card } from './Card';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { IsInFooterContext } from './ScreenFooter';
import { Text } from './Text';
import { TextButton, type LabeledAction } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
}

/** A tinted message that screen readers announce when it appears. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle',
  action,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const maxFontScale = use(IsInFooterContext) ? FIXED_BAR_FONT_SCALE : undefined;
  useAnnouncement(`${title}. ${message ?? ''}`);
  return (
    <Card role="alert" color={background} style={styles.notice}>
      <LineIcon
        name={icon}
        size={22}
        color={foreground}
        textVariant="heading"
        maxFontScale={maxFontScale}
      />
      <Column isFlexible>
        <Text variant="heading" color={foreground} maxFontSizeMultiplier={maxFontScale}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="small" maxFontSizeMultiplier={maxFontScale}>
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
  action: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
