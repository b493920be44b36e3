import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FactProps {
  icon: IconName;
  label: string;
}

export function Fact({ icon, label }: FactProps): ReactElement {
  return (
    <Row style={styles.fact}>
      <View style={styles.icon}>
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
  icon: { marginTop: 3 },
  label: { flexShrink: 1 },
});
