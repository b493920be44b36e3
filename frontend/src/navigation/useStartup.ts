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
import type { SqlTransaction } from '../services/database';
import { useServices, type Services } from '../services/services';

/** Counts the answers of a practice that was in progress when the app was killed. */
async function rateInterruptedPractice(transaction: SqlTransaction): Promise<void> {
  const ownerId = getOwnerId(sessionStore.getState());
  if (await findUnfinishedPractice(transaction, ownerId)) {
    await recomputeRatings(transaction, ownerId);
  }
}

async function loadApp({ database, tokenStore }: Services): Promise<null> {
  await Promise.all([
    loadAsync(FONT_ASSETS),
    migrateDatabase(database),
    preferencesStore.loadState(),
    profileStore.loadState(),
    loadSession(tokenStore),
    loadParticipations(),
  ]);
  // A storage failure here must not prevent the launch: each screen reports its own.
  await database.runTransaction(rateInterruptedPractice).catch(() => undefined);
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
