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

/** Returns a function that gives the foreground time, in milliseconds, since mounting. */
export function useForegroundStopwatch(): () => number {
  const stopwatch = useRef<Stopwatch>({ accumulatedMs: 0, resumedAtMs: null });

  useEffect(() => {
    stopwatch.current.resumedAtMs = performance.now();
    const subscription = AppState.addEventListener('change', state => {
      stopwatch.current = {
        accumulatedMs: getElapsedMs(stopwatch.current),
        resumedAtMs: state === 'active' ? performance.now() : null,
      };
    });
    return () => subscription.remove();
  }, []);

  return () => Math.round(getElapsedMs(stopwatch.current));
}
