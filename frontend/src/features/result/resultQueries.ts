import { TOPIC_IDS, type TopicId } from '@dry-run/engine';

import type { SqlReader } from '../../services/database';
import { listAnsweredTasks } from '../attempts/answerQueries';
import type { AnsweredTask, Attempt } from '../attempts/attempt';
import { findAttempt } from '../attempts/attemptQueries';
import { listRatingsAt } from '../rating/ratingTimeline';
import { getTopicScore } from '../rating/topicScore';

export interface RatingChange {
  topic: TopicId;
  previousScore: number | null;
  score: number | null;
  answersCounted: number;
}

export interface AttemptResult {
  attempt: Attempt;
  /** Empty for a test until its answers are revealed. */
  answers: AnsweredTask[];
  ratingChanges: RatingChange[];
}

/** Compares the ratings just before the first of `answers` with those at the last. */
async function listRatingChanges(
  reader: SqlReader,
  attempt: Attempt,
  answers: readonly AnsweredTask[]
): Promise<RatingChange[]> {
  if (answers.length === 0) {
    return [];
  }
  const times = answers.map(answer => Date.parse(answer.recordedAt));
  const cutoffs = [Math.min(...times) - 1, Math.max(...times)].map(time =>
    new Date(time).toISOString()
  );
  const [ratingsBefore = [], ratingsAfter = []] = await listRatingsAt(
    reader,
    attempt.ownerId,
    cutoffs
  );
  return TOPIC_IDS.filter(topic => attempt.topics.includes(topic)).map(topic => ({
    topic,
    previousScore: getTopicScore(ratingsBefore, topic),
    score: getTopicScore(ratingsAfter, topic),
    answersCounted: ratingsAfter.find(rating => rating.topic === topic)?.answersCounted ?? 0,
  }));
}

export async function loadAttemptResult(
  reader: SqlReader,
  ownerId: string,
  attemptId: string
): Promise<AttemptResult | null> {
  const attempt = await findAttempt(reader, ownerId, attemptId);
  if (attempt === null) {
    return null;
  }
  const answers = await listAnsweredTasks(reader, attemptId);
  return { attempt, answers, ratingChanges: await listRatingChanges(reader, attempt, answers) };
}
