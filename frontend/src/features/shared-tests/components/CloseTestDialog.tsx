import type { TestResults } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/ui';
import { RequestErrorNotice } from '../../session/components/RequestError';
import { useDismissOnBlur } from '../hooks/useDismissOnBlur';
import { useUpdateTest } from '../hooks/useTestMutations';
import { describeClosing } from '../testText';

interface CloseTestDialogProps {
  results: TestResults;
  onDismiss: () => void;
}

export function CloseTestDialog({ results, onDismiss }: CloseTestDialogProps): ReactElement {
  const update = useUpdateTest(results.test);
  useDismissOnBlur(onDismiss);
  return (
    <ConfirmDialog
      title="Close this test?"
      message={`${describeClosing(results)} A closed test cannot be reopened.`}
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
