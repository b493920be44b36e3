import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useOwnerId } from '../session/sessionStore';
import {
  storedParticipationSchema,
  type ParticipationKey,
  type StoredParticipation,
} from './storedParticipation';
import { restoreTimer } from './testTimer';

const STORAGE_KEY_PREFIX = 'participation/';

interface ParticipationState {
  /** By async-storage key. Each has its own row, because Android limits a row to 2 MB. */
  participations: Record<string, StoredParticipation>;
  hasLastWriteFailed: boolean;
}

const store = createStore<ParticipationState>(() => ({
  participations: {},
  hasLastWriteFailed: false,
}));

function getStorageKey({ ownerId, testId }: ParticipationKey): string {
  return `${STORAGE_KEY_PREFIX}${ownerId}/${testId}`;
}

function replaceParticipations(participations: readonly StoredParticipation[]): void {
  store.setState({
    participations: Object.fromEntries(participations.map(item => [getStorageKey(item), item])),
  });
}

/** Returns null for a corrupt row, which must block neither the launch nor other submissions. */
function parseRow(json: string | null): StoredParticipation | null {
  try {
    const participation = storedParticipationSchema.parse(JSON.parse(json ?? ''));
    return { ...participation, timer: restoreTimer(participation.timer) };
  } catch {
    return null;
  }
}

export async function loadParticipations(): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  const rows = await Promise.all(
    storageKeys
      .filter(key => key.startsWith(STORAGE_KEY_PREFIX))
      .map(key => AsyncStorage.getItem(key))
  );
  replaceParticipations(rows.flatMap(json => parseRow(json) ?? []));
}

export function findParticipation(key: ParticipationKey): StoredParticipation | undefined {
  return store.getState().participations[getStorageKey(key)];
}

/**
 * Publishes `participation` synchronously, then writes it; async-storage applies writes in order.
 * A failed write is reported through `useHasWriteFailed`, so a full phone still delivers its test.
 */
export async function saveParticipation(participation: StoredParticipation): Promise<void> {
  const storageKey = getStorageKey(participation);
  store.setState(state => ({
    participations: { ...state.participations, [storageKey]: participation },
  }));
  try {
    await AsyncStorage.setItem(storageKey, JSON.stringify(participation));
    store.setState({ hasLastWriteFailed: false });
  } catch {
    store.setState({ hasLastWriteFailed: true });
  }
}

/** Has no effect if the participation was deleted with its account. */
export async function updateParticipation(
  key: ParticipationKey,
  getNext: (participation: StoredParticipation) => StoredParticipation
): Promise<void> {
  const participation = findParticipation(key);
  if (participation) {
    await saveParticipation(getNext(participation));
  }
}

export function patchParticipation(
  key: ParticipationKey,
  changes: Partial<StoredParticipation>
): Promise<void> {
  return updateParticipation(key, participation => ({ ...participation, ...changes }));
}

export async function deleteParticipations(ownerId: string): Promise<void> {
  const participations = Object.values(store.getState().participations);
  replaceParticipations(participations.filter(item => item.ownerId !== ownerId));
  await Promise.all(
    participations
      .filter(item => item.ownerId === ownerId)
      .map(item => AsyncStorage.removeItem(getStorageKey(item)))
  );
}

export function useParticipation(testId: string): StoredParticipation | undefined {
  const storageKey = getStorageKey({ ownerId: useOwnerId(), testId });
  return useStore(store, state => state.participations[storageKey]);
}

/** Returns the current owner's participations that satisfy `predicate`. */
export function useParticipations(
  predicate: (participation: StoredParticipation) => boolean
): StoredParticipation[] {
  const ownerId = useOwnerId();
  return useStore(
    store,
    useShallow(state =>
      Object.values(state.participations).filter(
        participation => participation.ownerId === ownerId && predicate(participation)
      )
    )
  );
}

export function useHasWriteFailed(): boolean {
  return useStore(store, state => state.hasLastWriteFailed);
}
