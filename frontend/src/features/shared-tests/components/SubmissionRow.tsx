import type { Submission } from '@dry-run/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { ListRow, Text } from '../../../components/ui';
import { formatDuration } from '../../../formatting/formatDuration';
import { listSubmissionRemarks } from '../resultText';
import { StudentAvatar } from './StudentAvatar';

interface SubmissionRowProps {
  submission: Submission;
}

/** Memoised, so that a poll renders only the rows that it changed. */
export const SubmissionRow = memo(function SubmissionRow({
  submission,
}: SubmissionRowProps): ReactElement {
  const { id, testId, displayName, score, total, durationSec } = submission;
  const details = [formatDuration(durationSec), ...listSubmissionRemarks(submission)];
  return (
    <ListRow
      aria-label={[displayName, `${score} of ${total}`, ...details].join(', ')}
      leading={<StudentAvatar displayName={displayName} />}
      title={displayName}
      subtitle={details.join(' · ')}
      trailing={
        <Text variant="small" color="secondaryText">
          <Text variant="heading" font="bold">
            {score}
          </Text>
          {` / ${total}`}
        </Text>
      }
      onPress={() => router.navigate(`/tests/${testId}/submissions/${id}`)}
    />
  );
});
