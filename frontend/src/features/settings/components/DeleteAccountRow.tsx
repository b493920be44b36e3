import { hasErrorCode } from '@dry-run/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog, IconTile, ListRow, Notice, Text } from '../../../components/ui';
import { RequestErrorNotice } from '../../session/components/RequestError';
import { useSession, type Account } from '../../session/sessionStore';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

const DIALOG_TEXT = {
  'server-and-phone': {
    title: 'Delete your account?',
    message:
      'Your tests and their results, your submissions, your rating and your history on this phone will be deleted. This cannot be undone.',
    confirmLabel: 'Delete',
  },
  phone: {
    title: 'Remove the account from this phone?',
    message: 'Its history and unsent tests will be lost. This cannot be undone.',
    confirmLabel: 'Remove',
  },
};

export function DeleteAccountRow({ account }: { account: Account }): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useDeleteAccount(account.userId);
  // The server refuses an expired token and a deleted account's token alike.
  const scope = useSession().token === null ? 'phone' : 'server-and-phone';

  function openDialog(): void {
    deletion.reset();
    setIsDialogOpen(true);
  }

  function openSignIn(): void {
    setIsDialogOpen(false);
    router.navigate('/sign-in');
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
          {...DIALOG_TEXT[scope]}
          isDestructive
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate(scope)}
          onCancel={() => setIsDialogOpen(false)}
        >
          {scope === 'phone' ? (
            <Notice
              icon="lock"
              title="It may still be on the server"
              message="Your session has ended. Sign in to delete it there too."
              action={{ label: 'Sign in', onPress: openSignIn }}
            />
          ) : (
            <Text variant="label">{account.email}</Text>
          )}
          {deletion.isError && !hasErrorCode(deletion.error, 'UNAUTHENTICATED') && (
            <RequestErrorNotice error={deletion.error} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
