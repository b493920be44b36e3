import { useState, type ReactElement } from 'react';

import { ConfirmDialog, IconTile, ListRow, StorageErrorNotice } from '../../../components/ui';
import { useHistoryMutation } from '../../rating/hooks/useHistoryMutation';
import { useRatings } from '../../rating/hooks/useRatings';
import { resetProgress } from '../../rating/ownerProgress';
import { useSession } from '../../session/sessionStore';

export function ResetProgressRow(): ReactElement {
  const { account } = useSession();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const progressReset = useHistoryMutation((transaction, ownerId) =>
    resetProgress(transaction, ownerId, new Date())
  );
  const hasNoRatings = useRatings().data?.length === 0;
  const ratingScope = account ? ' on all your devices' : '';

  function openDialog(): void {
    progressReset.reset();
    setIsDialogOpen(true);
  }

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="rotate-ccw" tone="destructive" />}
        title="Reset progress"
        titleColor="destructive"
        subtitle={
          progressReset.isSuccess && hasNoRatings
            ? 'Your progress was reset'
            : 'Clear your history and rating'
        }
        hasChevron={false}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Reset your progress?"
          message={`All your attempts on this phone will be deleted, and your rating will start again${ratingScope}. This cannot be undone.`}
          confirmLabel="Reset"
          isDestructive
          isPending={progressReset.isPending}
          onConfirm={() => progressReset.mutate(undefined, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        >
          {progressReset.isError && <StorageErrorNotice title="Your progress was not reset" />}
        </ConfirmDialog>
      )}
    </>
  );
}
