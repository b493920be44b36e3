import { useState, type ReactElement } from 'react';

import {
  ConfirmDialog,
  IconTile,
  ListRow,
  Notice,
  StorageErrorNotice,
} from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { useParticipations } from '../../participation/participationStore';
import { isUnsent } from '../../participation/storedParticipation';

function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const signOut = useSignOut();
  const unsentCount = useParticipations(isUnsent).length;
  return (
    <ConfirmDialog
      title="Sign out?"
      message="Your history and rating stay on this phone, hidden until you sign in again."
      confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
      isDestructive={unsentCount > 0}
      isPending={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onCancel}
    >
      {unsentCount > 0 && (
        <Notice
          icon="upload-cloud"
          title={`${formatCount(unsentCount, 'test')} not sent yet`}
          message="Nothing is sent while you are signed out, and a closed test takes no more answers."
        />
      )}
      {signOut.isError && <StorageErrorNotice title="You are still signed in" />}
    </ConfirmDialog>
  );
}

export function SignOutRow(): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="log-out" tone="neutral" />}
        title="Sign out"
        hasChevron={false}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <SignOutDialog onCancel={() => setIsDialogOpen(false)} />}
    </>
  );
}
