import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';

import { ConfirmDialog, IconTile, ListRow, Notice } from '../../../components/ui';
import { useServices } from '../../../services/services';
import { deleteParticipations } from '../../participation/participationStore';
import { deleteProfile } from '../../preferences/profileStore';
import { deleteProgress } from '../../rating/ownerProgress';
import { callWithToken } from '../../session/callWithToken';
import { describeError } from '../../session/describeError';
import { endSession, type Account } from '../../session/sessionStore';

function useDeleteAccount(userId: string): UseMutationResult<void, Error, void> {
  const { apiClient, database, tokenStore } = useServices();
  const queryClient = useQueryClient();
  // The request revokes the token, so a retry after a storage failure must not repeat it.
  const isDeletedOnServer = useRef(false);

  return useMutation({
    mutationFn: async () => {
      if (!isDeletedOnServer.current) {
        await callWithToken(userId, token => apiClient.deleteAccount(token));
        isDeletedOnServer.current = true;
      }
      await deleteParticipations(userId);
      await database.runTransaction(transaction => deleteProgress(transaction, userId));
      await deleteProfile(userId);
      await endSession(tokenStore);
      queryClient.removeQueries({ predicate: query => query.queryKey.includes(userId) });
    },
  });
}

export function DeleteAccountRow({ account }: { account: Account }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDeleteAccount(account.userId);

  function openDialog(): void {
    deletion.reset();
    setIsDialogOpen(true);
  }

  return (
    <>
      <ListRow
        leading={<IconTile icon="trash-2" tone="destructive" />}
        title="Delete account"
        titleColor="destructive"
        subtitle="With its tests, submissions and rating"
        hasChevron={false}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Delete your account?"
          message={`This deletes ${account.email} with the tests it made and their results, its submissions, its rating and its history on this phone. This cannot be undone.`}
          confirmLabel="Delete"
          isDestructive
          isPending={deletion.isPending}
          onConfirm={deletion.mutate}
          onCancel={() => setIsDialogOpen(false)}
        >
          {deletion.isError && <Notice {...describeError(deletion.error)} />}
        </ConfirmDialog>
      )}
    </>
  );
}
