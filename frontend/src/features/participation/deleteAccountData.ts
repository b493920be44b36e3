import type { Database } from '../../services/database';
import { deleteProfile } from '../preferences/profileStore';
import { deleteProgress } from '../rating/ownerProgress';
import { deleteParticipations } from './participationStore';

/** Deletes the participations, history and profile that this phone stores for `userId`. */
export async function deleteAccountData(database: Database, userId: string): Promise<void> {
  await deleteParticipations(userId);
  await database.runTransaction(transaction => deleteProgress(transaction, userId));
  await deleteProfile(userId);
}
