import { getRatedScore, type TopicRating } from '@dry-run/domain';
import type { TopicId } from '@dry-run/engine';

/** Returns null for a topic that has too few answers to be rated. */
export function getTopicScore(ratings: readonly TopicRating[], topic: TopicId): number | null {
  return getRatedScore(ratings.find(rating => rating.topic === topic));
}

export function formatScore(score: number | null): string {
  return score === null ? '—' : String(Math.round(score));
}

/** Returns the score as a screen reader says it. */
export function describeScore(score: number | null): string {
  return score === null ? 'not rated yet' : `rating ${formatScore(score)}`;
}
