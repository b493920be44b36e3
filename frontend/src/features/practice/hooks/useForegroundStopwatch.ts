import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

interface Stopwatch {
  accumulatedMs: number;
  /** Null while the app is in the background. */
  resumedAtMs: number | null;
}

function getElapsedMs({ accumulatedMs, resumedAtMs }: Stopwatch): number {
  return accumulatedMs + (resumedAtMs === null ? 0 : performance.now() - resumedAtMs);
}

/** Returns a getter for the foreground time, in milliseconds, since `resetKey` changed. */
export function useForegroundStopwatch(resetKey: number): () => number {
  const stopwatch = useRef<Stopwatch>({ accumulatedMs: 0, resumedAtMs: null });

  useEffect(() => {
    stopwatch.current = { accumulatedMs: 0, resumedAtMs: performance.now() };
    const subscription = AppState.addEventListener('change', state => {
      stopwatch.current = {
        accumulatedMs: getElapsedMs(stopwatch.current),
        resumedAtMs: state === 'active' ? performance.now() : null,
      };
    });
    return () => subscription.remove();
  }, [resetKey]);

  return () => Math.round(getElapsedMs(stopwatch.current));
}
