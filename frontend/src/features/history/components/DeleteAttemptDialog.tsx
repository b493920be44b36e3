import type { ReactElement } from 'react';

import { Column, ConfirmDialog, StorageErrorNotice, Text } from '../../../components/ui';
import { formatDateTime } from '../../../formatting/formatDateTime';
import type { Attempt } from '../../attempts/attempt';
import { deleteAttempt } from '../../attempts/attemptQueries';
import { formatAttemptTitle } from '../../attempts/formatAttemptTitle';
import { useHistoryMutation } from '../../rating/hooks/useHistoryMutation';

const MESSAGES = {
  practice: 'Its answers will be lost, and your rating will be worked out again without them.',
  test: 'It will leave your History and your rating. This does not change what your teacher gets.',
};

interface DeleteAttemptDialogProps {
  attempt: Attempt;
  onClose: () => void;
}

export function DeleteAttemptDialog({ attempt, onClose }: DeleteAttemptDialogProps): ReactElement {
  const deletion = useHistoryMutation(transaction => deleteAttempt(transaction, attempt.id));
  return (
    <ConfirmDialog
      title="Delete this attempt?"
      message={MESSAGES[attempt.mode]}
      confirmLabel="Delete"
      isDestructive
      isPending={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    >
      <Column>
        <Text variant="label">{formatAttemptTitle(attempt)}</Text>
        <Text variant="caption" color="secondaryText">
          {formatDateTime(attempt.startedAt)}
        </Text>
      </Column>
      {deletion.isError && <StorageErrorNotice title="The attempt was not deleted" />}
    </ConfirmDialog>
  );
}
