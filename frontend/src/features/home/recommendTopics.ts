import type { TopicRating } from '@dry-run/domain';
import {
  findUnavailableTopics,
  TOPIC_IDS,
  type Difficulty,
  type Lang,
  type TopicId,
} from '@dry-run/engine';

import { getScoreBand } from '../../../constants/scoreBands';
import { getTopicScore } from '../rating/topicScore';

const RECOMMENDATION_COUNT = 3;
const DIFFICULTY_BY_BAND = { low: 1, medium: 2, high: 3 } as const;

interface Recommendation {
  topic: TopicId;
  score: number | null;
  difficulty: Difficulty;
}

function chooseDifficulty(score: number | null): Difficulty {
  return DIFFICULTY_BY_BAND[getScoreBand(score ?? 0)];
}

function hasTemplates({ topic, difficulty }: Recommendation, langs: readonly Lang[]): boolean {
  return findUnavailableTopics({ topics: [topic], langs, difficulty }).length === 0;
}

/**
 * Returns topics that have templates in `langs`: the weakest first, then unrated ones, then the
 * rest. The result includes an unrated topic whenever there is one.
 */
export function recommendTopics(
  ratings: readonly TopicRating[],
  langs: readonly Lang[]
): Recommendation[] {
  const topics = TOPIC_IDS.map(topic => {
    const score = getTopicScore(ratings, topic);
    return { topic, score, difficulty: chooseDifficulty(score) };
  }).filter(recommendation => hasTemplates(recommendation, langs));
  const unratedTopics = topics.filter(({ score }) => score === null);
  const ratedTopics = topics
    .filter(({ score }) => score !== null)
    .sort((left, right) => Number(left.score) - Number(right.score));
  const weakTopics = ratedTopics
    .filter(({ score }) => getScoreBand(Number(score)) !== 'high')
    .slice(0, RECOMMENDATION_COUNT - 1);
  return [...weakTopics, ...unratedTopics, ...ratedTopics.slice(weakTopics.length)].slice(
    0,
    RECOMMENDATION_COUNT
  );
}
