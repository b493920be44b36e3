import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useStore } from 'zustand';

import { createPersistentStore } from '../../storage/createPersistentStore';
import { LOCAL_OWNER_ID } from '../session/ownerId';
import { useOwnerId } from '../session/sessionStore';

const profileSchema = z.object({
  /** Empty until the user enters one. */
  displayName: z.string().catch(''),
  hasAcceptedTerms: z.boolean().catch(false),
  /** Stored before the request that deletes the account, whose response can be lost. */
  hasRequestedDeletion: z.boolean().catch(false),
});

type Profile = z.infer<typeof profileSchema>;

const DEFAULT_PROFILE = profileSchema.parse({});

/** Settings of each account, by owner ID. */
export const profileStore = createPersistentStore(
  'profiles',
  z.record(z.string(), profileSchema.optional())
);

export function saveProfile(ownerId: string, changes: Partial<Profile>): Promise<void> {
  return profileStore.updateState(profiles => ({
    ...profiles,
    [ownerId]: { ...DEFAULT_PROFILE, ...profiles[ownerId], ...changes },
  }));
}

/**
 * Has no effect if the account `userId` has a display name. A local copy would be inherited by the
 * next account that signs in on this phone, so none is kept.
 */
export async function moveLocalDisplayName(userId: string): Promise<void> {
  const profiles = profileStore.getState();
  const displayName = profiles[LOCAL_OWNER_ID]?.displayName;
  if (displayName && !profiles[userId]?.displayName) {
    await saveProfile(userId, { displayName });
    await deleteProfile(LOCAL_OWNER_ID);
  }
}

export function deleteProfile(ownerId: string): Promise<void> {
  return profileStore.updateState(profiles => ({ ...profiles, [ownerId]: undefined }));
}

export function transferProfile(sourceOwnerId: string, targetOwnerId: string): Promise<void> {
  return profileStore.updateState(profiles => ({
    ...profiles,
    [sourceOwnerId]: undefined,
    [targetOwnerId]: profiles[sourceOwnerId] ?? profiles[targetOwnerId],
  }));
}

export function useProfile(): Profile {
  const ownerId = useOwnerId();
  return useStore(profileStore, profiles => profiles[ownerId] ?? DEFAULT_PROFILE);
}

export function useSaveProfile(): UseMutationResult<void, Error, Partial<Profile>> {
  const ownerId = useOwnerId();
  return useMutation({ mutationFn: changes => saveProfile(ownerId, changes) });
}
