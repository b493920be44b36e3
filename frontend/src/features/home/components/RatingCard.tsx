import {
  calculateOverallScore,
  getRatedScore,
  MIN_RATED_ANSWER_COUNT,
  type TopicRating,
} from '@dry-run/domain';
import { TOPIC_IDS } from '@dry-run/engine';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, Column, GradientCard, ProgressRing, Row, Text } from '../../../components/ui';
import { LanguagesButton } from '../../preferences/components/LanguagesButton';
import { formatScore } from '../../rating/topicScore';

export function RatingCard({ ratings }: { ratings: readonly TopicRating[] }): ReactElement {
  const score = calculateOverallScore(ratings);
  const ratedTopicCount = ratings.filter(rating => getRatedScore(rating) !== null).length;
  return (
    <GradientCard>
      <Row gap="lg">
        <Column
          accessible
          role="img"
          aria-label={
            score === null ? 'No overall rating yet' : `Overall rating ${formatScore(score)} of 100`
          }
        >
          <ProgressRing percent={score ?? 0} size={96} color="onBrand" trackColor="onBrandTrack">
            <Text variant="display" color="onBrand" allowFontScaling={false}>
              {formatScore(score)}
            </Text>
          </ProgressRing>
        </Column>
        <Column isFlexible>
          <Text role="heading" variant="title" color="onBrand">
            Your rating
          </Text>
          <Text variant="small" color="onBrand">
            {score === null
              ? `Answer ${MIN_RATED_ANSWER_COUNT} tasks in a topic`
              : `${ratedTopicCount} of ${TOPIC_IDS.length} topics rated`}
          </Text>
          <LanguagesButton tone="onBrand" />
        </Column>
      </Row>
      <Button
        label="Practice"
        variant="onBrand"
        trailingIcon="arrow-right"
        onPress={() => router.navigate('/practice')}
      />
    </GradientCard>
  );
}
