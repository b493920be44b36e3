import {
  applyRatingUpload,
  EMPTY_ACCOUNT_RATING,
  type AccountRating,
  type Caller,
  type RatingUpload,
} from '@dry-run/domain';

import type { FakeStore } from './fakeStore';

export function getRating(store: FakeStore, caller: Caller): AccountRating {
  return store.ratingsByUserId.get(caller.userId) ?? EMPTY_ACCOUNT_RATING;
}

export function uploadRating(
  store: FakeStore,
  caller: Caller,
  upload: RatingUpload
): AccountRating {
  const rating = applyRatingUpload(getRating(store, caller), upload, caller);
  store.ratingsByUserId.set(caller.userId, rating);
  return rating;
}
