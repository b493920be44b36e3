import { selectCountedAnswers, type AccountRating, type RatingUpload } from '@dry-run/domain';

import type { SqlReader, SqlTransaction } from '../../services/database';
import { applyCappedTimes } from './applyCappedTimes';
import { listOwnAnswers, replaceRemoteAnswers } from './ratedAnswerQueries';
import { recomputeRatings } from './ratingQueries';
import { findReset, replaceReset } from './resetQueries';

// A synced reset is not sent again: the server would cap a fast clock's value at a later time.
async function findUnsentResetTime(reader: SqlReader, ownerId: string): Promise<string | null> {
  const reset = await findReset(reader, ownerId);
  return reset && !reset.isSynced ? reset.resetAt : null;
}

export async function createRatingUpload(
  reader: SqlReader,
  ownerId: string,
  deviceId: string
): Promise<RatingUpload> {
  return {
    deviceId,
    resetAt: await findUnsentResetTime(reader, ownerId),
    answers: await listOwnAnswers(reader, ownerId),
  };
}

/** Stores the server's response to `upload`, unless progress was reset during the request. */
export async function applyAccountRating(
  transaction: SqlTransaction,
  ownerId: string,
  upload: RatingUpload,
  { devices, resetAt }: AccountRating
): Promise<void> {
  if ((await findUnsentResetTime(transaction, ownerId)) !== upload.resetAt) {
    return;
  }
  const ownDevice = devices.find(device => device.deviceId === upload.deviceId);
  await applyCappedTimes(transaction, ownerId, upload.answers, ownDevice?.answers ?? []);
  const remoteAnswers = devices
    .filter(device => device.deviceId !== upload.deviceId)
    .flatMap(device => device.answers);
  await replaceRemoteAnswers(transaction, ownerId, selectCountedAnswers(remoteAnswers, resetAt));
  await replaceReset(transaction, ownerId, resetAt === null ? null : { resetAt, isSynced: true });
  await recomputeRatings(transaction, ownerId);
}
