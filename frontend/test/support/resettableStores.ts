import type { StateCreator } from 'zustand';

const zustand = jest.requireActual<typeof import('zustand/vanilla')>('zustand/vanilla');
const resetFunctions: (() => void)[] = [];

function createResettableStore<State>(createState: StateCreator<State>) {
  const store = zustand.createStore(createState);
  resetFunctions.push(() => store.setState(store.getInitialState(), true));
  return store;
}

/** Replaces zustand's createStore, including its curried form. */
export function createStore<State>(createState?: StateCreator<State>) {
  return createState ? createResettableStore(createState) : createResettableStore;
}

/** Returns every store to its initial state, as the end of the process does. */
export function resetStores() {
  for (const resetStore of resetFunctions) {
    resetStore();
  }
}
