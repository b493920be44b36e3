import type { Test } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/ui';
import { RequestErrorNotice } from '../../session/components/RequestError';
import { useDismissOnBlur } from '../hooks/useDismissOnBlur';
import { useUpdateTest } from '../hooks/useTestMutations';
import { describeWorkingCount } from '../testText';

interface CloseTestDialogProps {
  test: Test;
  onDismiss: () => void;
}

export function CloseTestDialog({ test, onDismiss }: CloseTestDialogProps): ReactElement {
  const update = useUpdateTest(test);
  useDismissOnBlur(onDismiss);
  const consequence =
    test.workingCount === 0
      ? 'Nobody else will be able to join.'
      : 'They will be marked on the answers saved so far.';
  return (
    <ConfirmDialog
      title="Close this test?"
      message={`${describeWorkingCount(test.workingCount)} ${consequence} A closed test cannot be reopened.`}
      confirmLabel="Close now"
      cancelLabel="Keep open"
      isDestructive
      isPending={update.isPending}
      onConfirm={() => update.mutate({ state: 'closed' }, { onSuccess: onDismiss })}
      onCancel={onDismiss}
    >
      {update.isError && <RequestErrorNotice error={update.error} />}
    </ConfirmDialog>
  );
}
