import type { TopicRating } from '@dry-run/domain';

import type { SqlReader } from '../../services/database';
import { hasAttempts } from '../attempts/attemptQueries';
import { listMistakenTemplateIds } from '../practice/mistakeQueries';
import { findPracticeProgress, type PracticeProgress } from '../practice/practiceQueries';
import { listRatings } from '../rating/ratingQueries';

interface HomeSummary {
  ratings: TopicRating[];
  hasHistory: boolean;
  unfinishedPractice: PracticeProgress | null;
  mistakenTemplateIds: string[];
}

export async function loadHomeSummary(reader: SqlReader, ownerId: string): Promise<HomeSummary> {
  const ratings = await listRatings(reader, ownerId);
  return {
    ratings,
    hasHistory: ratings.length > 0 || (await hasAttempts(reader, ownerId)),
    unfinishedPractice: await findPracticeProgress(reader, ownerId),
    mistakenTemplateIds: await listMistakenTemplateIds(reader, ownerId),
  };
}
