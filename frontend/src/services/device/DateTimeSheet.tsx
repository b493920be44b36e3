import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { BottomSheet, Button, Column } from '../../components/ui';

interface DateTimeSheetProps extends PropsWithChildren {
  onDone: () => void;
  onCancel: () => void;
}

/** The modal around a date and time control that has no dialog of its own. */
export function DateTimeSheet({ onDone, onCancel, children }: DateTimeSheetProps): ReactElement {
  return (
    <BottomSheet title="Pick a date and time" onDismiss={onCancel}>
      <Column gap="lg" style={styles.content}>
        {children}
        <Button label="Done" onPress={onDone} />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
