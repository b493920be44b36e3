import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';

import { FONT_ASSETS } from '../../constants/fontAssets';
import { migrateDatabase } from '../database/migrateDatabase';
import { loadParticipations } from '../features/participation/participationStore';
import { preferencesStore } from '../features/preferences/preferencesStore';
import { profileStore } from '../features/preferences/profileStore';
import { loadSession } from '../features/session/sessionStore';
import { useServices } from '../services/services';

/** Returns true once the fonts and the stored state are loaded. Throws if loading fails. */
export function useStartup(): boolean {
  const { database, tokenStore } = useServices();
  const { isSuccess } = useQuery({
    queryKey: ['startup'],
    queryFn: () =>
      Promise.all([
        loadAsync(FONT_ASSETS),
        migrateDatabase(database),
        preferencesStore.loadState(),
        profileStore.loadState(),
        loadSession(tokenStore),
        loadParticipations(),
      ]).finally(hide),
    staleTime: 'static',
    throwOnError: true,
  });
  return isSuccess;
}
