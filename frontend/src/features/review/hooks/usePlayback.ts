import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { PlaybackState, PlaybackStore } from '../playbackStore';

export const PlaybackContext = createContext<PlaybackStore | null>(null);

/** Subscribes to one value, so that a step renders only the parts of the player that it changes. */
export function usePlayback<Value>(selectValue: (state: PlaybackState) => Value): Value {
  const store = use(PlaybackContext);
  if (store === null) {
    throw new Error('usePlayback was called outside PlaybackContext');
  }
  return useStore(store, selectValue);
}
