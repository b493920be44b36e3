import { TOPIC_NAMES, type TopicId } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { TOPIC_ICONS } from '../../../../constants/topicIcons';
import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import {
  Column,
  IconTile,
  ListRow,
  ProgressBar,
  Text,
  type ListRowProps,
} from '../../../components/ui';
import { describeScore, formatScore } from '../topicScore';

interface TopicScoreRowProps extends Omit<ListRowProps, 'title'> {
  topic: TopicId;
  score: number | null;
}

export function TopicScoreRow({ topic, score, ...rowProps }: TopicScoreRowProps): ReactElement {
  return (
    <ListRow
      aria-label={`${TOPIC_NAMES[topic]}, ${describeScore(score)}`}
      leading={<IconTile icon={TOPIC_ICONS[topic]} />}
      title={TOPIC_NAMES[topic]}
      value={
        <Text variant="label" font="bold" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
          {formatScore(score)}
        </Text>
      }
      subtitle={
        <Column style={styles.bar}>
          <ProgressBar percent={score ?? 0} />
        </Column>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.xs },
});
