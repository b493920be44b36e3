import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useStore } from 'zustand';

import { createPersistentStore } from '../../storage/createPersistentStore';
import { useOwnerId } from '../session/sessionStore';

const profileSchema = z.object({
  /** Empty until the user enters one. */
  displayName: z.string().catch(''),
  hasAcceptedTerms: z.boolean().catch(false),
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

export function deleteProfile(ownerId: string): Promise<void> {
  return profileStore.updateState(profiles => ({ ...profiles, [ownerId]: undefined }));
}

export function useProfile(): Profile {
  const ownerId = useOwnerId();
  return useStore(profileStore, profiles => profiles[ownerId] ?? DEFAULT_PROFILE);
}

export function useSaveProfile(): UseMutationResult<void, Error, Partial<Profile>> {
  const ownerId = useOwnerId();
  return useMutation({ mutationFn: changes => saveProfile(ownerId, changes) });
}
