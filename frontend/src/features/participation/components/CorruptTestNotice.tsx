import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button, ButtonRow, ConfirmDialog, Notice } from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { useOwnerId } from '../../session/sessionStore';
import { deleteCorruptRows, useCorruptRowCount } from '../participationStore';

/** Reports the current owner's corrupt rows until joining replaces them or Remove deletes them. */
export function CorruptTestNotice(): ReactElement | null {
  const ownerId = useOwnerId();
  const rowCount = useCorruptRowCount(ownerId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteCorruptRows(ownerId),
    onSettled: () => setIsDialogOpen(false),
  });
  if (rowCount === 0) {
    return null;
  }
  return (
    <>
      <Notice
        title={`${formatCount(rowCount, 'test')} could not be opened`}
        message="This phone’s copy is damaged. Enter the test’s code again to get back the answers that were already sent."
      />
      <ButtonRow>
        <Button label="Remove" variant="surface" onPress={() => setIsDialogOpen(true)} />
        <Button label="Join again" onPress={() => router.navigate('/join')} />
      </ButtonRow>
      {isDialogOpen && (
        <ConfirmDialog
          title={`Remove ${formatCount(rowCount, 'damaged test')}?`}
          message="Answers that this phone never sent will be lost. Those already sent are kept."
          confirmLabel="Remove anyway"
          isDestructive
          onConfirm={deletion.mutate}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
