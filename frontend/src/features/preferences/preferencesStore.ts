import {
  difficultyFilterSchema,
  langSchema,
  taskCountSchema,
  topicIdSchema,
} from '@dry-run/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useStore } from 'zustand';

import { createPersistentStore } from '../../storage/createPersistentStore';

export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SIZE = 22;

const preferencesSchema = z.object({
  langs: z.array(langSchema).min(1).catch(['py']),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).catch(15),
  /** The topic picker's last choices. */
  practiceOptions: z
    .object({
      topics: z.array(topicIdSchema),
      difficulty: difficultyFilterSchema,
      count: taskCountSchema,
    })
    .catch({ topics: [], difficulty: 'mixed', count: 10 }),
});

type Preferences = z.infer<typeof preferencesSchema>;
export type PracticeOptions = Preferences['practiceOptions'];

/** Settings of the phone, shared by all its accounts. */
export const preferencesStore = createPersistentStore('preferences', preferencesSchema);

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(preferencesStore, preferences => preferences[name]);
}

export function useSavePreferences(): UseMutationResult<void, Error, Partial<Preferences>> {
  return useMutation({
    mutationFn: changes => preferencesStore.updateState(current => ({ ...current, ...changes })),
  });
}
