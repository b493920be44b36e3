import { profileStore, saveProfile } from '../preferences/profileStore';
import { LOCAL_OWNER_ID } from '../session/ownerId';

/** Has no effect if the account `userId` already has a display name. */
export async function copyLocalDisplayName(userId: string): Promise<void> {
  const profiles = profileStore.getState();
  const displayName = profiles[LOCAL_OWNER_ID]?.displayName;
  if (displayName && !profiles[userId]?.displayName) {
    await saveProfile(userId, { displayName });
  }
}
