import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/layout';
import { Column, Row } from './Flex';
import { Text } from './Text';
import { TextButton, type LabeledAction } from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: LabeledAction;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <Column isFlexible style={styles.title}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </Column>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the action's touch target overlap the gaps around the header.
  header: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  title: { paddingVertical: SPACING.sm },
});
