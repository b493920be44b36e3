import type { Submission } from '@dry-run/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { ListRow, Row, Text } from '../../../components/ui';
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
  const duration = formatDuration(durationSec);
  const remarks = listSubmissionRemarks(submission);
  return (
    <ListRow
      aria-label={[displayName, `${score} of ${total}`, duration, ...remarks].join(', ')}
      leading={<StudentAvatar displayName={displayName} />}
      title={displayName}
      subtitle={
        <Row canWrap style={styles.details}>
          <Text variant="caption" color="secondaryText">
            {duration}
          </Text>
          {remarks.map(remark => (
            <Text key={remark} variant="caption" color="warning">
              {remark}
            </Text>
          ))}
        </Row>
      }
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

const styles = StyleSheet.create({
  details: { columnGap: SPACING.sm },
});
