import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { PlaybackStore } from '../playbackStore';

export const STEP_INTERVAL_MS = 900;

/** Advances `store` while it is playing, and pauses it when the app leaves the foreground. */
export function usePlaybackTimer(store: PlaybackStore): void {
  const isPlaying = useStore(store, state => state.isPlaying);

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const { advancePlayback, pausePlayback } = store.getState();
    const intervalId = setInterval(advancePlayback, STEP_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', pausePlayback);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [store, isPlaying]);
}
