import {
  applyRatingUpload,
  EMPTY_ACCOUNT_RATING,
  type AccountRating,
  type Caller,
  type RatingUpload,
} from '@dry-run/domain';

import { runTransaction, type Database, type Executor } from '../database/connection';
import { findRating, upsertRating } from '../database/ratingQueries';
import { lockUser } from '../database/userQueries';

export async function getRating(executor: Executor, userId: string): Promise<AccountRating> {
  return (await findRating(executor, userId)) ?? EMPTY_ACCOUNT_RATING;
}

export function uploadRating(
  database: Database,
  caller: Caller,
  upload: RatingUpload
): Promise<AccountRating> {
  return runTransaction(database, async transaction => {
    await lockUser(transaction, caller.userId);
    const rating = applyRatingUpload(await getRating(transaction, caller.userId), upload, caller);
    await upsertRating(transaction, caller.userId, rating);
    return rating;
  });
}
