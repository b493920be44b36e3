import { SECOND_MS } from '@dry-run/domain';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { Icon, ListRow, ProgressRing, Row, Text } from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { formatRoundedDuration } from '../../../formatting/formatDuration';
import type { Attempt } from '../../attempts/attempt';
import { formatAttemptTitle } from '../../attempts/formatAttemptTitle';
import { TestAttemptBadge } from '../../participation/components/DeliveryBadge';
import { PracticeStateBadge } from '../../result/components/PracticeStateBadge';
import { SwipeToDelete } from './SwipeToDelete';

function getAttemptPath({ id, testId, state }: Attempt): string {
  if (testId !== null) {
    return `/participations/${testId}`;
  }
  return state === 'in_progress' ? '/task' : `/attempts/${id}`;
}

function AttemptBadge({ attempt }: { attempt: Attempt }): ReactElement {
  if (attempt.testId !== null) {
    return <TestAttemptBadge testId={attempt.testId} />;
  }
  return <PracticeStateBadge state={attempt.state} />;
}

function ScoreRing({ percent }: { percent: number | null }): ReactElement {
  return (
    <ProgressRing percent={percent ?? 0} size={44}>
      {percent === null ? (
        <Icon name="more-horizontal" size={16} color="secondaryText" />
      ) : (
        <Text variant="badge" font="bold" allowFontScaling={false} style={styles.percent}>
          {Math.round(percent)}%
        </Text>
      )}
    </ProgressRing>
  );
}

interface AttemptRowProps {
  attempt: Attempt;
  onDelete: () => void;
}

export function AttemptRow({ attempt, onDelete }: AttemptRowProps): ReactElement {
  const { taskCount } = attempt;
  const correctCount = attempt.state === 'in_progress' ? null : attempt.correctCount;
  const facts = [
    correctCount === null ? formatCount(taskCount, 'task') : `${correctCount} of ${taskCount}`,
    formatRoundedDuration(attempt.durationMs / SECOND_MS),
    format(attempt.startedAt, 'HH:mm'),
  ];

  return (
    <SwipeToDelete itemId={attempt.id} onDelete={onDelete}>
      {isSwiped => (
        <ListRow
          accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
          onAccessibilityAction={onDelete}
          leading={
            <ScoreRing percent={correctCount === null ? null : (100 * correctCount) / taskCount} />
          }
          title={formatAttemptTitle(attempt)}
          maxTitleLineCount={2}
          subtitle={
            <Row canWrap style={styles.details}>
              <Text variant="caption" color="secondaryText">
                {facts.join(' · ')}
              </Text>
              <AttemptBadge attempt={attempt} />
            </Row>
          }
          disabled={isSwiped}
          onPress={() => router.navigate(getAttemptPath(attempt))}
          onLongPress={onDelete}
          style={styles.row}
        />
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.md },
  details: { columnGap: SPACING.sm, rowGap: SPACING.xs },
  percent: { fontSize: 11, letterSpacing: -0.4 },
});
