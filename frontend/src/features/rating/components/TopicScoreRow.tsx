import { TOPIC_NAMES, type TopicId } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { TOPIC_ICONS } from '../../../../constants/topicIcons';
import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import {
  Column,
  IconTile,
  ListRow,
  ProgressBar,
  Row,
  Text,
  type ListRowProps,
} from '../../../components/ui';
import { describeScore, formatScore } from '../topicScore';

interface TopicScoreRowProps extends Omit<ListRowProps, 'title'> {
  topic: TopicId;
  score: number | null;
}

export function TopicScoreRow({ topic, score, ...rowProps }: TopicScoreRowProps): ReactElement {
  // In large text, the icon and the score would leave too little width for a title's longest word.
  const isLargeText = useWindowDimensions().fontScale > FIXED_BAR_FONT_SCALE;
  const scoreText = (
    <Text variant="label" font="bold">
      {formatScore(score)}
    </Text>
  );
  return (
    <ListRow
      aria-label={`${TOPIC_NAMES[topic]}, ${describeScore(score)}`}
      leading={!isLargeText && <IconTile icon={TOPIC_ICONS[topic]} />}
      title={TOPIC_NAMES[topic]}
      value={!isLargeText && scoreText}
      subtitle={
        <Row gap="sm">
          <Column isFlexible style={styles.bar}>
            <ProgressBar percent={score ?? 0} />
          </Column>
          {isLargeText && scoreText}
        </Row>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.xs },
});
