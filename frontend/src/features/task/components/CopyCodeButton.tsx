import { addAttribution } from '@dry-run/domain';
import type { Lang } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import { Icon, Text, Touchable, useCopyAction } from '../../../components/ui';
import { useServices } from '../../../services/services';

interface CopyCodeButtonProps {
  runnableSource: string;
  lang: Lang;
}

export function CopyCodeButton({ runnableSource, lang }: CopyCodeButtonProps): ReactElement {
  const { installUrl } = useServices();
  const { icon, label, copyText } = useCopyAction();
  return (
    <Touchable
      onPress={() => copyText(addAttribution(runnableSource, installUrl, lang))}
      style={styles.button}
    >
      <Icon name={icon} size={16} color="secondaryText" />
      <Text variant="small" color="secondaryText" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
