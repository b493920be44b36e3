import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/layout';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useThemeColors } from './useThemeColors';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  /** For a destructive action, says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open while it is mounted. `children`, such as an error notice, follow the message. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isPending = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Overlay label={title} onDismiss={onCancel} style={styles.overlay}>
      <Card style={[styles.dialog, { borderColor: colors.border }]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="secondaryText">{message}</Text>
          {children}
        </ScrollView>
        <ButtonRow>
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={isPending}
            onPress={onConfirm}
          />
        </ButtonRow>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: 2 * SPACING.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md },
});
