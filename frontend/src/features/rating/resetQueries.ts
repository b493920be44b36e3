import type { SqlReader, SqlTransaction } from '../../services/database';

interface RatingReset {
  resetAt: string;
  /** False until the server has recorded the reset. */
  isSynced: boolean;
}

export async function findReset(reader: SqlReader, ownerId: string): Promise<RatingReset | null> {
  const row = await reader.getFirstAsync<{ resetAt: string; isSynced: 0 | 1 }>(
    'SELECT reset_at AS resetAt, is_synced AS isSynced FROM rating_resets WHERE owner_id = ?',
    [ownerId]
  );
  return row && { resetAt: row.resetAt, isSynced: row.isSynced === 1 };
}

export async function replaceReset(
  transaction: SqlTransaction,
  ownerId: string,
  reset: RatingReset | null
): Promise<void> {
  await transaction.runAsync('DELETE FROM rating_resets WHERE owner_id = ?', [ownerId]);
  if (reset !== null) {
    await transaction.runAsync(
      'INSERT INTO rating_resets (owner_id, reset_at, is_synced) VALUES (?, ?, ?)',
      [ownerId, reset.resetAt, Number(reset.isSynced)]
    );
  }
}
