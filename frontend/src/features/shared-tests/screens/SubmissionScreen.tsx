import type { Test } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  BackButton,
  Badge,
  Fact,
  ListGroup,
  Row,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
} from '../../../components/ui';
import { formatDateTime } from '../../../formatting/formatDateTime';
import { AnswerRow } from '../../result/components/AnswerRow';
import { ScoreCard } from '../../result/components/ScoreCard';
import { RemoteContent } from '../components/RemoteContent';
import { useSubmission } from '../hooks/useSubmission';
import { listSubmissionRemarks } from '../resultText';

function RemarkBadges({ remarks }: { remarks: readonly string[] }): ReactElement | null {
  if (remarks.length === 0) {
    return null;
  }
  return (
    <Row gap="xs" canWrap style={styles.remarks}>
      {remarks.map(remark => (
        <Badge key={remark} label={remark} tone="warning" />
      ))}
    </Row>
  );
}

interface SubmissionScreenProps {
  test: Test;
  submissionId: string;
}

export function SubmissionScreen({ test, submissionId }: SubmissionScreenProps): ReactElement {
  const submissionQuery = useSubmission(test, submissionId);

  function openAnswer(taskId: string): void {
    router.navigate(`/tests/${test.id}/submissions/${submissionId}/${taskId}`);
  }

  return (
    <Screen>
      <ScreenHeader title={test.title} leading={<BackButton />} />
      <RemoteContent query={submissionQuery} skeletonHeights={[144, 24, 360]}>
        {submission => (
          <ScreenBody>
            <ScoreCard
              headline={submission.displayName}
              correctCount={submission.score}
              taskCount={submission.total}
              durationSec={submission.durationSec}
            >
              <Fact icon="calendar" label={formatDateTime(submission.submittedAt)} />
              <RemarkBadges remarks={listSubmissionRemarks(submission)} />
            </ScoreCard>
            <SectionHeader title="Answers" />
            {test.shuffle && (
              <Fact
                icon="shuffle"
                label="Tasks are numbered as this student saw them, not as in the charts."
              />
            )}
            <ListGroup>
              {submission.answers.map(answer => (
                <AnswerRow
                  key={answer.taskId}
                  answer={answer}
                  givenLabel="Answered"
                  onPress={() => openAnswer(answer.taskId)}
                />
              ))}
            </ListGroup>
          </ScreenBody>
        )}
      </RemoteContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  remarks: { alignSelf: 'stretch' },
});
