import type { Submission } from '@dry-run/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import { ListRow, Text } from '../../../components/ui';
import { formatDuration } from '../../../formatting/formatDuration';
import { listSubmissionRemarks } from '../resultText';
import { StudentAvatar } from './StudentAvatar';
import { StudentDetails } from './StudentDetails';

interface SubmissionRowProps {
  submission: Submission;
}

/** Memoised, so that a poll renders only the rows that it changed. */
export const SubmissionRow = memo(function SubmissionRow({
  submission,
}: SubmissionRowProps): ReactElement {
  const { id, testId, displayName, score, total, durationSec } = submission;
  const duration = formatDuration(durationSec);
  const remarks = listSubmissionRemarks(submission);
  return (
    <ListRow
      aria-label={[displayName, `${score} of ${total}`, duration, ...remarks].join(', ')}
      leading={<StudentAvatar displayName={displayName} />}
      title={displayName}
      subtitle={<StudentDetails summary={duration} remarks={remarks} />}
      trailing={
        <Text variant="small" color="secondaryText" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
          <Text variant="heading" font="bold" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
            {score}
          </Text>
          {` / ${total}`}
        </Text>
      }
      onPress={() => router.navigate(`/tests/${testId}/submissions/${id}`)}
    />
  );
});
