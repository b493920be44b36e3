import type { ReactElement } from 'react';

import { BackButton, ScreenHeader } from '../../../components/ui';
import { isUnsent, type ParticipationProps } from '../storedParticipation';
import { SubmissionOutcome } from './SubmissionOutcome';
import { UnsentSubmission } from './UnsentSubmission';

/** A test that takes no more answers. */
export function FinishedTest({ participation }: ParticipationProps): ReactElement {
  return (
    <>
      <ScreenHeader title={participation.title} leading={<BackButton icon="x" label="Close" />} />
      {isUnsent(participation) ? (
        <UnsentSubmission participation={participation} />
      ) : (
        <SubmissionOutcome participation={participation} />
      )}
    </>
  );
}
