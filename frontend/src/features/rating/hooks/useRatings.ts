import type { TopicRating } from '@dry-run/domain';
import type { UseQueryResult } from '@tanstack/react-query';

import { useHistoryQuery } from '../../attempts/hooks/useHistoryQuery';
import { listRatings } from '../ratingQueries';

export function useRatings(): UseQueryResult<TopicRating[]> {
  return useHistoryQuery(['ratings'], listRatings);
}
