// Each participation has its own async-storage row, because Android limits a row to 2 MB.

import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  storedParticipationSchema,
  type ParticipationKey,
  type StoredParticipation,
} from './storedParticipation';
import { restoreTimer } from './testTimer';

const ROW_KEY_PREFIX = 'participation/';

interface ParticipationRow {
  key: string;
  /** Null in a corrupt row, which must block neither the launch nor other submissions. */
  participation: StoredParticipation | null;
}

export function getRowKey({ ownerId, testId }: ParticipationKey): string {
  return `${ROW_KEY_PREFIX}${ownerId}/${testId}`;
}

export function filterKeysByOwner(rowKeys: readonly string[], ownerId: string): string[] {
  return rowKeys.filter(key => key.startsWith(`${ROW_KEY_PREFIX}${ownerId}/`));
}

function parseRow(json: string | null): StoredParticipation | null {
  try {
    const participation = storedParticipationSchema.parse(JSON.parse(json ?? ''));
    return { ...participation, timer: restoreTimer(participation.timer) };
  } catch {
    return null;
  }
}

export async function readRows(): Promise<ParticipationRow[]> {
  const storageKeys = await AsyncStorage.getAllKeys();
  return Promise.all(
    storageKeys
      .filter(key => key.startsWith(ROW_KEY_PREFIX))
      .map(async key => ({ key, participation: parseRow(await AsyncStorage.getItem(key)) }))
  );
}

export function writeRow(participation: StoredParticipation): Promise<void> {
  return AsyncStorage.setItem(getRowKey(participation), JSON.stringify(participation));
}

export async function deleteRows(rowKeys: readonly string[]): Promise<void> {
  await Promise.all(rowKeys.map(key => AsyncStorage.removeItem(key)));
}
