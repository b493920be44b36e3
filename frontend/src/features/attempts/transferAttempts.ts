import type { SqlTransaction } from '../../services/database';
import { abandonPractice } from './abandonPractice';
import { findUnfinishedPractice } from './attemptQueries';

/** An owner has at most one unfinished practice, so the source's replaces the target's. */
export async function transferAttempts(
  transaction: SqlTransaction,
  sourceOwnerId: string,
  targetOwnerId: string
): Promise<void> {
  if (await findUnfinishedPractice(transaction, sourceOwnerId)) {
    await abandonPractice(transaction, targetOwnerId);
  }
  const params = [targetOwnerId, sourceOwnerId];
  await transaction.runAsync('UPDATE attempts SET owner_id = ? WHERE owner_id = ?', params);
  await transaction.runAsync('UPDATE answers SET owner_id = ? WHERE owner_id = ?', params);
}
