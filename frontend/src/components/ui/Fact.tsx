import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';

interface FactProps {
  icon: IconName;
  label: string;
}

export function Fact({ icon, label }: FactProps): ReactElement {
  return (
    <Row style={styles.fact}>
      <LineIcon name={icon} size={14} color="secondaryText" textVariant="small" />
      <Text variant="small" color="secondaryText" style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1, gap: 6 },
  label: { flexShrink: 1 },
});
