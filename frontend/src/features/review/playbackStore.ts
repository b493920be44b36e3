import type { Trace, TraceRun, TraceStep } from '@dry-run/engine';
import { createStore, type StoreApi } from 'zustand';

import type { TracePosition } from './tracePosition';

interface ResolvedPosition extends TracePosition {
  run: TraceRun;
  step: TraceStep;
  isAtEnd: boolean;
  /** Null in the last run. */
  nextRunIndex: number | null;
}

export interface PlaybackState extends ResolvedPosition {
  isPlaying: boolean;
  /** Counts every seek, play and pause, but not the steps that playback takes itself. */
  actionCount: number;
  /** Pauses at `position`. Without `runIndex`, it stays in the current run. */
  seekTo: (position: { runIndex?: number; stepIndex: number }) => void;
  /** Pauses `stepCount` steps further on, within the current run. */
  skipSteps: (stepCount: number) => void;
  /** At the last step, plays from the first. */
  togglePlayback: () => void;
  pausePlayback: () => void;
  /** Plays the next step, and stops playing at the last. */
  advancePlayback: () => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

function appendExitStep(run: TraceRun): TraceRun {
  return run.exitStep ? { ...run, steps: [...run.steps, run.exitStep], exitStep: null } : run;
}

function resolvePosition(
  runs: readonly TraceRun[],
  { runIndex, stepIndex }: TracePosition
): ResolvedPosition {
  const run = runs[runIndex];
  const step = run?.steps[stepIndex];
  if (run === undefined || step === undefined) {
    throw new RangeError(`trace has no step at runIndex ${runIndex}, stepIndex ${stepIndex}`);
  }
  const isAtEnd = stepIndex === run.steps.length - 1;
  const nextRunIndex = runIndex < runs.length - 1 ? runIndex + 1 : null;
  return { runIndex, stepIndex, run, step, isAtEnd, nextRunIndex };
}

export function createPlaybackStore(trace: Trace): PlaybackStore {
  const runs = trace.runs.map(appendExitStep);
  return createStore<PlaybackState>((set, get) => {
    function applyAction(position: TracePosition, isPlaying: boolean): void {
      set({ ...resolvePosition(runs, position), isPlaying, actionCount: get().actionCount + 1 });
    }

    return {
      ...resolvePosition(runs, { runIndex: 0, stepIndex: 0 }),
      isPlaying: false,
      actionCount: 0,
      seekTo: ({ runIndex = get().runIndex, stepIndex }) =>
        applyAction({ runIndex, stepIndex }, false),
      skipSteps: stepCount => {
        const { run, stepIndex, seekTo } = get();
        seekTo({ stepIndex: Math.min(Math.max(stepIndex + stepCount, 0), run.steps.length - 1) });
      },
      togglePlayback: () => {
        const { runIndex, stepIndex, isAtEnd, isPlaying } = get();
        applyAction({ runIndex, stepIndex: isAtEnd ? 0 : stepIndex }, !isPlaying);
      },
      pausePlayback: () => applyAction(get(), false),
      advancePlayback: () => {
        const { runIndex, stepIndex, isAtEnd } = get();
        const nextIndex = isAtEnd ? stepIndex : stepIndex + 1;
        const position = resolvePosition(runs, { runIndex, stepIndex: nextIndex });
        set({ ...position, isPlaying: !position.isAtEnd });
      },
    };
  });
}
