import type { Test } from '@dry-run/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import {
  BottomSheet,
  Button,
  ButtonRow,
  Column,
  DoubleTapGuard,
  IconTile,
  ListRow,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import { RequestErrorNotice } from '../../session/components/RequestError';
import { useDismissOnBlur } from '../hooks/useDismissOnBlur';
import { useDeleteTest } from '../hooks/useTestMutations';
import { describeDeletion } from '../testText';

const LINKS = [
  { path: 'edit', icon: 'edit-2', title: 'Edit' },
  { path: 'duplicate', icon: 'copy', title: 'Duplicate' },
  { path: 'print', icon: 'printer', title: 'Print' },
] as const;

interface DeletionConfirmationProps {
  test: Test;
  onDeleted: () => void;
  onCancel: () => void;
}

function DeletionConfirmation({
  test,
  onDeleted,
  onCancel,
}: DeletionConfirmationProps): ReactElement {
  const deletion = useDeleteTest(test);
  const message = describeDeletion(test);
  useAnnouncement(message);
  return (
    <Column gap="lg" style={styles.confirmation}>
      <Column gap="xs">
        <Text variant="heading">{test.title}</Text>
        <Text color="secondaryText">{message}</Text>
      </Column>
      {deletion.isError && <RequestErrorNotice error={deletion.error} />}
      <DoubleTapGuard>
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button
            label="Delete test"
            variant="destructive"
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
          />
        </ButtonRow>
      </DoubleTapGuard>
    </Column>
  );
}

interface TestMenuProps {
  test: Test;
  onDeleted: () => void;
  onDismiss: () => void;
}

/** The confirmation shares the menu's sheet, since iOS cannot open a modal while another closes. */
export function TestMenu({ test, onDeleted, onDismiss }: TestMenuProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  useDismissOnBlur(onDismiss);

  if (isConfirming) {
    return (
      <BottomSheet title="Delete this test?" onDismiss={onDismiss}>
        <DeletionConfirmation test={test} onDeleted={onDeleted} onCancel={onDismiss} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={test.title} onDismiss={onDismiss}>
      {LINKS.map(({ path, icon, title }) => (
        <ListRow
          key={path}
          leading={<IconTile icon={icon} />}
          title={title}
          onPress={() => router.navigate(`/tests/${test.id}/${path}`)}
        />
      ))}
      <ListRow
        leading={<IconTile icon="trash-2" tone="destructive" />}
        title="Delete"
        titleColor="destructive"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  confirmation: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
