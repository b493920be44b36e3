import type { Trace, TraceRun, TraceStep } from '@dry-run/engine';
import { useCallback, useEffect, useMemo, useReducer, useState } from 'react';
import { AppState } from 'react-native';

import type { TracePosition } from '../tracePosition';

export const STEP_INTERVAL_MS = 900;

export interface Playback extends TracePosition {
  run: TraceRun;
  step: TraceStep;
  hasNextRun: boolean;
  isPlaying: boolean;
  /** How many times the three functions below have been called. */
  actionCount: number;
  /** Pauses at `position`. */
  seekTo: (position: TracePosition) => void;
  /** At the last step, plays from the first. */
  togglePlayback: () => void;
  pausePlayback: () => void;
}

function appendExitStep(run: TraceRun): TraceRun {
  return run.exitStep ? { ...run, steps: [...run.steps, run.exitStep], exitStep: null } : run;
}

export function usePlayback(trace: Trace): Playback {
  const [state, setState] = useState({ runIndex: 0, stepIndex: 0, isPlaying: false });
  const [actionCount, countAction] = useReducer((count: number) => count + 1, 0);
  const { runIndex, stepIndex, isPlaying } = state;
  const runs = useMemo(() => trace.runs.map(appendExitStep), [trace]);
  const run = runs[runIndex];
  const step = run?.steps[stepIndex];
  if (run === undefined || step === undefined) {
    throw new RangeError(`trace has no step at runIndex ${runIndex}, stepIndex ${stepIndex}`);
  }
  const lastIndex = run.steps.length - 1;

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const timer = setTimeout(() => {
      const nextIndex = Math.min(stepIndex + 1, lastIndex);
      setState({ runIndex, stepIndex: nextIndex, isPlaying: nextIndex < lastIndex });
    }, STEP_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () =>
      setState({ runIndex, stepIndex, isPlaying: false })
    );
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isPlaying, runIndex, stepIndex, lastIndex]);

  const seekTo = useCallback((position: TracePosition) => {
    countAction();
    setState({ ...position, isPlaying: false });
  }, []);

  const pausePlayback = useCallback(() => {
    countAction();
    setState(current => ({ ...current, isPlaying: false }));
  }, []);

  function togglePlayback(): void {
    countAction();
    setState({
      runIndex,
      stepIndex: stepIndex === lastIndex ? 0 : stepIndex,
      isPlaying: !isPlaying,
    });
  }

  const hasNextRun = runIndex < runs.length - 1;
  return { ...state, run, step, hasNextRun, actionCount, seekTo, togglePlayback, pausePlayback };
}
