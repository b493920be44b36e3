import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ButtonRow, Notice } from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { useOwnerId } from '../../session/sessionStore';
import { deleteCorruptRows, useCorruptRowCount } from '../participationStore';

/** Reports the current owner's corrupt rows until joining replaces them or Remove deletes them. */
export function CorruptTestNotice(): ReactElement | null {
  const ownerId = useOwnerId();
  const rowCount = useCorruptRowCount(ownerId);
  const deletion = useMutation({ mutationFn: () => deleteCorruptRows(ownerId) });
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
        <Button label="Remove" variant="surface" onPress={deletion.mutate} />
        <Button label="Join again" onPress={() => router.navigate('/join')} />
      </ButtonRow>
    </>
  );
}
