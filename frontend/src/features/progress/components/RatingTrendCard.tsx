import { MIN_RATED_ANSWER_COUNT } from '@dry-run/domain';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, IconTile, ListGroup, ListRow, Row, Text } from '../../../components/ui';
import { ScoreChangeBadge } from '../../rating/components/ScoreChangeBadge';
import { formatScore } from '../../rating/topicScore';
import { TREND_DAY_COUNT, type RatingTrend } from '../progressQueries';
import { RatingChart } from './RatingChart';

export function RatingTrendCard({ startsAt, scores }: RatingTrend): ReactElement {
  const currentScore = scores.at(-1);
  const [earliestScore = null] = scores.slice(0, -1);
  if (currentScore === undefined) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon="trending-up" />}
          title="No rating yet"
          subtitle={`Answer ${MIN_RATED_ANSWER_COUNT} tasks in a topic to get one`}
        />
      </ListGroup>
    );
  }
  return (
    <Card>
      <Row gap="md">
        <Column isFlexible>
          <Text variant="caption" color="secondaryText">
            Rating, last {TREND_DAY_COUNT} days
          </Text>
          <Text variant="display">{formatScore(currentScore)}</Text>
        </Column>
        <ScoreChangeBadge previousScore={earliestScore} score={currentScore} isLarge />
      </Row>
      <Column gap="xs">
        <RatingChart scores={scores} />
        <Row style={styles.axis}>
          <Text variant="caption" color="secondaryText">
            {format(startsAt, 'd MMM')}
          </Text>
          <Text variant="caption" color="secondaryText">
            Today
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between' },
});
