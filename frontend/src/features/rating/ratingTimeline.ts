import {
  rateCountedAnswers,
  selectCountedAnswers,
  type RatedAnswer,
  type TopicRating,
} from '@dry-run/domain';

import type { SqlReader } from '../../services/database';
import { listRatedAnswers } from './ratedAnswerQueries';
import { findReset } from './resetQueries';

/** Returns the topic ratings as they stood at each of `cutoffs`: ascending UTC timestamps. */
export async function listRatingsAt(
  reader: SqlReader,
  ownerId: string,
  cutoffs: readonly string[]
): Promise<TopicRating[][]> {
  const resetAt = (await findReset(reader, ownerId))?.resetAt ?? null;
  let laterAnswers = await listRatedAnswers(reader, ownerId, cutoffs);
  let countedAnswers: RatedAnswer[] = [];
  let ratings: TopicRating[] = [];
  const timeline: TopicRating[][] = [];
  for (const cutoff of cutoffs) {
    const newAnswers = laterAnswers.filter(answer => answer.recordedAt <= cutoff);
    if (newAnswers.length > 0) {
      laterAnswers = laterAnswers.filter(answer => answer.recordedAt > cutoff);
      countedAnswers = selectCountedAnswers([...countedAnswers, ...newAnswers], resetAt);
      ratings = rateCountedAnswers(countedAnswers);
    }
    timeline.push(ratings);
  }
  return timeline;
}
