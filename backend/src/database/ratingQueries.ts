import { formatOptionalTime, parseOptionalTime, type AccountRating } from '@dry-run/domain';
import { eq } from 'drizzle-orm';

import type { Executor } from './connection';
import { ratings } from './tables';

export async function findRating(
  executor: Executor,
  userId: string
): Promise<AccountRating | undefined> {
  const [row] = await executor.select().from(ratings).where(eq(ratings.userId, userId));
  return (
    row && {
      ratings: row.topicRatings,
      devices: row.devices,
      resetAt: formatOptionalTime(row.resetAt),
    }
  );
}

export async function upsertRating(
  executor: Executor,
  userId: string,
  rating: AccountRating
): Promise<void> {
  const columns = {
    topicRatings: rating.ratings,
    devices: rating.devices,
    resetAt: parseOptionalTime(rating.resetAt),
  };
  await executor
    .insert(ratings)
    .values({ userId, ...columns })
    .onConflictDoUpdate({ target: ratings.userId, set: columns });
}
