import { TOPIC_IDS } from '@dry-run/engine';

import { MIN_RATED_ANSWER_COUNT, RATING_WINDOW_SIZE } from '../limits';
import type { RatedAnswer, TopicRating } from '../schemas/rating';

/** Ties are ordered by ID, so that every device and the server select the same window. */
function sortOldestFirst(answers: readonly RatedAnswer[]): RatedAnswer[] {
  return answers
    .map(answer => ({ answer, time: Date.parse(answer.recordedAt) }))
    .sort((left, right) => left.time - right.time || (left.answer.id < right.answer.id ? -1 : 1))
    .map(({ answer }) => answer);
}

function keepFirstPerId(answers: readonly RatedAnswer[]): RatedAnswer[] {
  const answersById = new Map<string, RatedAnswer>();
  for (const answer of answers) {
    if (!answersById.has(answer.id)) {
      answersById.set(answer.id, answer);
    }
  }
  return [...answersById.values()];
}

function sumDifficulties(answers: readonly RatedAnswer[]): number {
  return answers.reduce((sum, answer) => sum + answer.difficulty, 0);
}

/**
 * Returns the answers that count, which is also what a device uploads: the last RATING_WINDOW_SIZE
 * of each topic recorded after `resetAt`. Of answers with one ID, only the oldest is considered.
 */
export function selectCountedAnswers(
  answers: readonly RatedAnswer[],
  resetAt: string | null
): RatedAnswer[] {
  const resetTime = resetAt === null ? null : Date.parse(resetAt);
  const eligibleAnswers = keepFirstPerId(sortOldestFirst(answers)).filter(
    answer => resetTime === null || Date.parse(answer.recordedAt) > resetTime
  );
  return TOPIC_IDS.flatMap(topic =>
    eligibleAnswers.filter(answer => answer.topic === topic).slice(-RATING_WINDOW_SIZE)
  );
}

/** Returns the difficulty-weighted percentage of correct answers for each topic that has any. */
export function calculateTopicRatings(
  answers: readonly RatedAnswer[],
  resetAt: string | null
): TopicRating[] {
  return rateCountedAnswers(selectCountedAnswers(answers, resetAt));
}

/** Rates `countedAnswers`, which must be a result of `selectCountedAnswers`. */
export function rateCountedAnswers(countedAnswers: readonly RatedAnswer[]): TopicRating[] {
  return TOPIC_IDS.flatMap(topic => {
    const topicAnswers = countedAnswers.filter(answer => answer.topic === topic);
    if (topicAnswers.length === 0) {
      return [];
    }
    const correctWeight = sumDifficulties(topicAnswers.filter(answer => answer.correct));
    const score = (100 * correctWeight) / sumDifficulties(topicAnswers);
    return [{ topic, score, answersCounted: topicAnswers.length }];
  });
}

/** Returns the topic's score, or null below MIN_RATED_ANSWER_COUNT answers. */
export function getRatedScore(rating: TopicRating | undefined): number | null {
  return rating && rating.answersCounted >= MIN_RATED_ANSWER_COUNT ? rating.score : null;
}

/** Returns the mean of the rated topics' scores, or null if no topic is rated. */
export function calculateOverallScore(ratings: readonly TopicRating[]): number | null {
  const scores = ratings.map(getRatedScore).filter(score => score !== null);
  if (scores.length === 0) {
    return null;
  }
  return scores.reduce((sum, score) => sum + score, 0) / scores.length;
}

/** Returns the ID under which a test answer counts, the same on every device. */
export function createTestAnswerId(testId: string, taskId: string): string {
  return `${testId}:${taskId}`;
}
