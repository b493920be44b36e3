import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

export interface PersistentStore<State> extends Omit<StoreApi<State>, 'setState'> {
  loadState(): Promise<void>;
  /** Rejects, and leaves the state unchanged, if the write fails. Updates run one at a time. */
  updateState(getNextState: (state: State) => State): Promise<void>;
}

/**
 * Creates a zustand store that is kept in async-storage under `key`. `schema` must turn `{}` into
 * the initial state. Unlike zustand's `persist`, it publishes a state only once it is stored.
 */
export function createPersistentStore<State>(
  key: string,
  schema: z.ZodType<State>
): PersistentStore<State> {
  const { setState, ...readonlyStore } = createStore<State>(() => schema.parse({}));
  const mutex = new Mutex();
  return {
    ...readonlyStore,
    loadState: () =>
      mutex.runExclusive(async () => {
        const storedJson = await AsyncStorage.getItem(key);
        setState(schema.parse(JSON.parse(storedJson ?? '{}')), true);
      }),
    updateState: getNextState =>
      mutex.runExclusive(async () => {
        const nextState = getNextState(readonlyStore.getState());
        await AsyncStorage.setItem(key, JSON.stringify(nextState));
        setState(nextState, true);
      }),
  };
}
