import { hasErrorCode } from '@dry-run/domain';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';

import { ConfirmDialog, IconTile, ListRow, Notice } from '../../../components/ui';
import { useServices } from '../../../services/services';
import { deleteAccountData } from '../../participation/deleteAccountData';
import { callWithToken } from '../../session/callWithToken';
import { describeError } from '../../session/describeError';
import { endSession, type Account } from '../../session/sessionStore';

type DeletionScope = 'server-and-phone' | 'phone';

function useDeleteAccount(userId: string): UseMutationResult<void, Error, DeletionScope> {
  const { apiClient, database, tokenStore } = useServices();
  const queryClient = useQueryClient();
  // The request revokes the token, so a retry after a storage failure must not repeat it.
  const isDeletedOnServer = useRef(false);

  return useMutation({
    mutationFn: async scope => {
      if (scope === 'server-and-phone' && !isDeletedOnServer.current) {
        await callWithToken(userId, token => apiClient.deleteAccount(token));
        isDeletedOnServer.current = true;
      }
      await deleteAccountData(database, userId);
      await endSession(tokenStore);
      queryClient.removeQueries({ predicate: query => query.queryKey.includes(userId) });
    },
  });
}

function getDialogText(
  scope: DeletionScope,
  email: string
): Record<'title' | 'message' | 'confirmLabel', string> {
  if (scope === 'phone') {
    return {
      title: 'Remove it from this phone?',
      message: `Your session has ended, so Dry Run cannot tell whether ${email} was deleted on the server. To be sure, sign in again and delete it. You can remove its history and unsent tests from this phone now. This cannot be undone.`,
      confirmLabel: 'Remove',
    };
  }
  return {
    title: 'Delete your account?',
    message: `This deletes ${email} with the tests it made and their results, its submissions, its rating and its history on this phone. This cannot be undone.`,
    confirmLabel: 'Delete',
  };
}

export function DeleteAccountRow({ account }: { account: Account }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDeleteAccount(account.userId);
  // An expired token and a retry after a lost response are refused alike.
  const isPhoneOnly =
    hasErrorCode(deletion.error, 'UNAUTHENTICATED') || deletion.variables === 'phone';
  const scope = isPhoneOnly ? 'phone' : 'server-and-phone';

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
          {...getDialogText(scope, account.email)}
          isDestructive
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate(scope)}
          onCancel={() => setIsDialogOpen(false)}
        >
          {deletion.isError && deletion.variables === scope && (
            <Notice {...describeError(deletion.error)} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
