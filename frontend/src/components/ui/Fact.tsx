import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TEXT_VARIANTS } from '../../../constants/typography';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FactProps {
  icon: IconName;
  label: string;
}

export function Fact({ icon, label }: FactProps): ReactElement {
  const firstLineHeight = TEXT_VARIANTS.small.lineHeight * useWindowDimensions().fontScale;
  return (
    <Row style={styles.fact}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon name={icon} size={14} color="secondaryText" />
      </View>
      <Text variant="small" color="secondaryText" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1, alignItems: 'flex-start', gap: 6 },
  icon: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
