import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useOwnerId } from '../session/sessionStore';
import { deleteRows, filterKeysByOwner, getRowKey, readRows, writeRow } from './participationRows';
import type { ParticipationKey, StoredParticipation } from './storedParticipation';

interface ParticipationState {
  /** By row key. */
  participations: Record<string, StoredParticipation>;
  /** The keys of the rows that could not be parsed. */
  corruptRowKeys: string[];
  hasLastWriteFailed: boolean;
}

const store = createStore<ParticipationState>(() => ({
  participations: {},
  corruptRowKeys: [],
  hasLastWriteFailed: false,
}));

export async function loadParticipations(): Promise<void> {
  const rows = await readRows();
  const participations = rows.flatMap(row => row.participation ?? []);
  store.setState({
    participations: Object.fromEntries(participations.map(item => [getRowKey(item), item])),
    corruptRowKeys: rows.filter(row => row.participation === null).map(row => row.key),
  });
}

export function findParticipation(key: ParticipationKey): StoredParticipation | undefined {
  return store.getState().participations[getRowKey(key)];
}

/**
 * Publishes `participation` synchronously, then writes it; async-storage applies writes in order.
 * A failed write is reported through `useHasWriteFailed`, so a full phone still delivers its test.
 */
export async function saveParticipation(participation: StoredParticipation): Promise<void> {
  const rowKey = getRowKey(participation);
  store.setState(state => ({
    participations: { ...state.participations, [rowKey]: participation },
    corruptRowKeys: state.corruptRowKeys.filter(key => key !== rowKey),
  }));
  try {
    await writeRow(participation);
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

async function deleteByRowKeys(rowKeys: readonly string[]): Promise<void> {
  store.setState(state => ({
    participations: Object.fromEntries(
      Object.entries(state.participations).filter(([key]) => !rowKeys.includes(key))
    ),
    corruptRowKeys: state.corruptRowKeys.filter(key => !rowKeys.includes(key)),
  }));
  await deleteRows(rowKeys);
}

export function deleteCorruptRows(ownerId: string): Promise<void> {
  return deleteByRowKeys(filterKeysByOwner(store.getState().corruptRowKeys, ownerId));
}

export function deleteParticipations(ownerId: string): Promise<void> {
  const { participations, corruptRowKeys } = store.getState();
  return deleteByRowKeys(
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
      await deleteByRowKeys([getRowKey(source)]);
    }
  }
  await deleteCorruptRows(sourceOwnerId);
}

export function useParticipation(testId: string): StoredParticipation | undefined {
  const rowKey = getRowKey({ ownerId: useOwnerId(), testId });
  return useStore(store, state => state.participations[rowKey]);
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
