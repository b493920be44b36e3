import type { ReactElement } from 'react';

import { Notice, Skeleton } from '../../../components/ui';
import { RequestErrorNotice } from '../../session/components/RequestError';
import { describeErrorCode } from '../../session/describeError';
import { listUncountedAnswers } from '../givenAnswers';
import { useSyncStatus } from '../hooks/useSyncStatus';
import type { ParticipationProps, StoredParticipation } from '../storedParticipation';

function describeCountedWork(participation: StoredParticipation): string {
  const { rejectionCode, submission } = participation;
  if (rejectionCode === 'ALREADY_SUBMITTED') {
    return 'It was sent from another device first, and that submission is the one that counts.';
  }
  if (rejectionCode === 'TEST_NOT_FOUND') {
    return 'Your teacher deleted it before your submission arrived.';
  }
  if (submission === null) {
    return 'None of your answers arrived before it closed, so your teacher sees it as not submitted.';
  }
  return listUncountedAnswers(participation).length === 0
    ? 'All the answers you gave were saved before it closed, and they count.'
    : 'It closed before your submission arrived. Your score counts the answers saved until then.';
}

export function RejectionNotice({ participation }: ParticipationProps): ReactElement | null {
  const { rejectionCode } = participation;
  return (
    rejectionCode && (
      <Notice {...describeErrorCode(rejectionCode)} message={describeCountedWork(participation)} />
    )
  );
}

/** Says why the correct answers are not shown, if they are not. */
export function RevealNotice({ participation }: ParticipationProps): ReactElement | null {
  const { error, isSyncing, requestSync } = useSyncStatus(participation);
  const errorNotice = error && <RequestErrorNotice error={error} onRetry={requestSync} />;
  switch (participation.revealState) {
    case 'revealed':
      return null;
    case 'unknown':
      return errorNotice ?? <Skeleton blockHeights={[88]} />;
    case 'hidden':
      return (
        <>
          <Notice
            tone="accent"
            icon="eye-off"
            title="Correct answers appear when the test closes"
            message="The whole class has the same tasks. Your rating waits for those answers too."
            action={
              error
                ? undefined
                : { label: isSyncing ? 'Checking…' : 'Check now', onPress: requestSync }
            }
          />
          {errorNotice}
        </>
      );
    case 'unavailable':
      return (
        <Notice
          {...describeErrorCode('TEST_NOT_FOUND')}
          message="Your teacher deleted it before this phone got the correct answers."
        />
      );
  }
}
