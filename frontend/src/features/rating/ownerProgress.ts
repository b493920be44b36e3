import type { SqlTransaction } from '../../services/database';
import { deleteAllAttempts } from '../attempts/attemptQueries';
import { transferAttempts } from '../attempts/transferAttempts';
import { LOCAL_OWNER_ID } from '../session/ownerId';
import { replaceRemoteAnswers } from './ratedAnswerQueries';
import { recomputeRatings } from './ratingQueries';
import { replaceReset } from './resetQueries';

/** Deletes every row that the database holds for `ownerId`. */
export async function deleteProgress(transaction: SqlTransaction, ownerId: string): Promise<void> {
  await deleteAllAttempts(transaction, ownerId);
  await replaceRemoteAnswers(transaction, ownerId, []);
  await replaceReset(transaction, ownerId, null);
  await recomputeRatings(transaction, ownerId);
}

/** For an account, also records the reset, which the next sync sends to its other devices. */
export async function resetProgress(
  transaction: SqlTransaction,
  ownerId: string,
  now: Date
): Promise<void> {
  await deleteProgress(transaction, ownerId);
  if (ownerId !== LOCAL_OWNER_ID) {
    await replaceReset(transaction, ownerId, { resetAt: now.toISOString(), isSynced: false });
  }
}

/** Moves the practice that was done while signed out to the account `ownerId`. */
export async function importLocalProgress(
  transaction: SqlTransaction,
  ownerId: string
): Promise<void> {
  await transferAttempts(transaction, LOCAL_OWNER_ID, ownerId);
  await recomputeRatings(transaction, LOCAL_OWNER_ID);
}
