import { calculateTopicRatings, type TopicRating } from '@dry-run/domain';

import type { SqlReader, SqlTransaction } from '../../services/database';
import { listRatedAnswers } from './ratedAnswerQueries';
import { findReset } from './resetQueries';

export function listRatings(reader: SqlReader, ownerId: string): Promise<TopicRating[]> {
  return reader.getAllAsync<TopicRating>(
    'SELECT topic, score, answers_counted AS answersCounted FROM topic_ratings WHERE owner_id = ?',
    [ownerId]
  );
}

/** Must run after a change to the owner's answers, before a screen shows their rating. */
export async function recomputeRatings(
  transaction: SqlTransaction,
  ownerId: string
): Promise<void> {
  const answers = await listRatedAnswers(transaction, ownerId);
  const reset = await findReset(transaction, ownerId);
  const ratings = calculateTopicRatings(answers, reset?.resetAt ?? null);
  await transaction.runAsync('DELETE FROM topic_ratings WHERE owner_id = ?', [ownerId]);
  await transaction.runAsync(
    `INSERT INTO topic_ratings (owner_id, topic, score, answers_counted)
     SELECT ?, value ->> 'topic', value ->> 'score', value ->> 'answersCounted' FROM json_each(?)`,
    [ownerId, JSON.stringify(ratings)]
  );
}
