import type { Services } from '../../services/services';
import { transferAttempts } from '../attempts/transferAttempts';
import { deleteProfile, transferProfile } from '../preferences/profileStore';
import { deleteProgress } from '../rating/ownerProgress';
import { recomputeRatings } from '../rating/ratingQueries';
import { deleteParticipations, transferParticipations } from './participationStore';

/** Deletes this phone's participations, history and profile of `userId`, and all export files. */
export async function deleteAccountData(
  { database, deleteExportFiles }: Services,
  userId: string
): Promise<void> {
  await deleteParticipations(userId);
  await database.runTransaction(transaction => deleteProgress(transaction, userId));
  await deleteProfile(userId);
  deleteExportFiles();
}

/** The transfers run concurrently, so that a database failure does not hide an unsent test. */
export async function transferAccountData(
  { database }: Services,
  sourceUserId: string,
  targetUserId: string
): Promise<void> {
  await Promise.all([
    database.runTransaction(async transaction => {
      await transferAttempts(transaction, sourceUserId, targetUserId);
      await deleteProgress(transaction, sourceUserId);
      await recomputeRatings(transaction, targetUserId);
    }),
    transferParticipations(sourceUserId, targetUserId),
    transferProfile(sourceUserId, targetUserId),
  ]);
}
