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
  /** The async-storage keys of the rows that could not be parsed. */
  corruptRowKeys: string[];
  hasLastWriteFailed: boolean;
}

const store = createStore<ParticipationState>(() => ({
  participations: {},
  corruptRowKeys: [],
  hasLastWriteFailed: false,
}));

function getStorageKey({ ownerId, testId }: ParticipationKey): string {
  return `${STORAGE_KEY_PREFIX}${ownerId}/${testId}`;
}

function filterKeysByOwner(storageKeys: readonly string[], ownerId: string): string[] {
  return storageKeys.filter(key => key.startsWith(`${STORAGE_KEY_PREFIX}${ownerId}/`));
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
      .map(async key => ({ key, participation: parseRow(await AsyncStorage.getItem(key)) }))
  );
  const participations = rows.flatMap(row => row.participation ?? []);
  store.setState({
    participations: Object.fromEntries(participations.map(item => [getStorageKey(item), item])),
    corruptRowKeys: rows.filter(row => row.participation === null).map(row => row.key),
  });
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
    corruptRowKeys: state.corruptRowKeys.filter(key => key !== storageKey),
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

async function deleteRows(storageKeys: readonly string[]): Promise<void> {
  store.setState(state => ({
    participations: Object.fromEntries(
      Object.entries(state.participations).filter(([key]) => !storageKeys.includes(key))
    ),
    corruptRowKeys: state.corruptRowKeys.filter(key => !storageKeys.includes(key)),
  }));
  await Promise.all(storageKeys.map(key => AsyncStorage.removeItem(key)));
}

export function deleteCorruptRows(ownerId: string): Promise<void> {
  return deleteRows(filterKeysByOwner(store.getState().corruptRowKeys, ownerId));
}

export function deleteParticipations(ownerId: string): Promise<void> {
  const { participations, corruptRowKeys } = store.getState();
  return deleteRows(
    filterKeysByOwner([...Object.keys(participations), ...corruptRowKeys], ownerId)
  );
}

/** Deletes a source row only once its copy is written. */
export async function transferParticipations(
  sourceOwnerId: string,
  targetOwnerId: string
): Promise<void> {
  const participations = Object.values(store.getState().participations);
  for (const source of participations.filter(item => item.ownerId === sourceOwnerId)) {
    await saveParticipation({ ...source, ownerId: targetOwnerId, isMissingOnServer: true });
    if (!store.getState().hasLastWriteFailed) {
      await deleteRows([getStorageKey(source)]);
    }
  }
  await deleteCorruptRows(sourceOwnerId);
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

export function useCorruptRowCount(ownerId: string): number {
  return useStore(store, state => filterKeysByOwner(state.corruptRowKeys, ownerId).length);
}

export function useHasWriteFailed(): boolean {
  return useStore(store, state => state.hasLastWriteFailed);
}
