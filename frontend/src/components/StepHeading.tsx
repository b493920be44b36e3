import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { Column, Text } from './ui';

/** The heading of a screen with one input. `children` is the sentence under the title. */
export function StepHeading({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="sm" style={styles.heading}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text variant="small" color="secondaryText">
        {children}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
