import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';

import { FONT_ASSETS } from '../../constants/fontAssets';
import { migrateDatabase } from '../database/migrateDatabase';
import { findUnfinishedPractice } from '../features/attempts/attemptQueries';
import { loadParticipations } from '../features/participation/participationStore';
import { preferencesStore } from '../features/preferences/preferencesStore';
import { profileStore } from '../features/preferences/profileStore';
import { recomputeRatings } from '../features/rating/ratingQueries';
import { getOwnerId, loadSession, sessionStore } from '../features/session/sessionStore';
import { useServices, type Services } from '../services/services';

async function loadApp({ database, tokenStore }: Services): Promise<null> {
  await Promise.all([
    loadAsync(FONT_ASSETS),
    migrateDatabase(database),
    preferencesStore.loadState(),
    profileStore.loadState(),
    loadSession(tokenStore),
    loadParticipations(),
  ]);
  // Counts the answers of a practice that was killed. A full disk must not prevent the launch.
  const ownerId = getOwnerId(sessionStore.getState());
  if (await findUnfinishedPractice(database, ownerId)) {
    await database
      .runTransaction(transaction => recomputeRatings(transaction, ownerId))
      .catch(() => undefined);
  }
  return null;
}

/** Returns true once the fonts and the stored state are loaded. Throws if loading fails. */
export function useStartup(): boolean {
  const services = useServices();
  const { isSuccess } = useQuery({
    queryKey: ['startup'],
    queryFn: () => loadApp(services).finally(hide),
    staleTime: 'static',
    throwOnError: true,
  });
  return isSuccess;
}
