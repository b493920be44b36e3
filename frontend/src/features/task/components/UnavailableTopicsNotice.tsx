import type { TopicId } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { Notice } from '../../../components/ui';
import { formatTopics } from '../../../formatting/formatTopics';
import { describeErrorCode } from '../../session/describeError';

interface UnavailableTopicsNoticeProps {
  selectedTopics: readonly TopicId[];
  unavailableTopics: readonly TopicId[];
}

/** Explains topics that have no template in the selected languages. Only Pascal has such gaps. */
export function UnavailableTopicsNotice({
  selectedTopics,
  unavailableTopics,
}: UnavailableTopicsNoticeProps): ReactElement | null {
  if (unavailableTopics.length === 0) {
    return null;
  }
  if (unavailableTopics.length === selectedTopics.length) {
    return (
      <Notice
        {...describeErrorCode('NO_MATCHING_TEMPLATE')}
        message={`You picked ${formatTopics(unavailableTopics)}. Add another topic or language.`}
      />
    );
  }
  return (
    <Notice
      tone="accent"
      icon="info"
      title={`No Pascal tasks yet for ${formatTopics(unavailableTopics)}`}
      message="The tasks will come from your other topics."
    />
  );
}
