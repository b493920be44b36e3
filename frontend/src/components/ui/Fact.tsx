import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FactProps {
  icon: IconName;
  label: string;
}

export function Fact({ icon, label }: FactProps): ReactElement {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon name={icon} size={14} color="secondaryText" />
      <Text variant="small" color="secondaryText" style={styles.shrinkable}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
});
