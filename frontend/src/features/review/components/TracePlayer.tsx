import type { Lang, Trace } from '@dry-run/engine';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Screen, useAnnouncement } from '../../../components/ui';
import { describeStep, formatStepCounter } from '../describeStep';
import { PlaybackContext, usePlayback } from '../hooks/usePlayback';
import { usePlaybackTimer } from '../hooks/usePlaybackTimer';
import { createPlaybackStore } from '../playbackStore';
import type { AnswerTilesProps } from './AnswerTiles';
import { PlaybackControls } from './PlaybackControls';
import { PlayerBody } from './PlayerBody';
import { PlayerPanes } from './PlayerPanes';
import { RunPicker } from './RunPicker';
import { TaskSummary } from './TaskSummary';
import { ViewSwitchHeader, type PlayerView } from './ViewSwitch';

function StepAnnouncement({ lang }: { lang: Lang }): null {
  const { run, step, stepIndex } = usePlayback(state => state);
  useAnnouncement(`${describeStep(step, lang)}. ${formatStepCounter(stepIndex, run)}.`);
  return null;
}

interface TracePlayerProps extends AnswerTilesProps {
  /** Read on mount only, so another trace needs another `key`. */
  trace: Trace;
}

/** The whole "Step through" screen for a task that has a trace. */
export function TracePlayer(props: TracePlayerProps): ReactElement {
  const { task, trace } = props;
  const [store] = useState(() => createPlaybackStore(trace));
  const hasUserActed = useStore(store, state => state.actionCount > 0);
  const [view, setView] = useState<PlayerView>('variables');
  usePlaybackTimer(store);

  function selectView(nextView: PlayerView): void {
    setView(nextView);
    store.getState().pausePlayback();
  }

  return (
    <PlaybackContext value={store}>
      <Screen>
        <ViewSwitchHeader topic={task.topic} view={view} onViewChange={selectView} />
        <PlayerBody
          renderPanes={maxHeight => (
            <PlayerPanes task={task} view={view} onViewChange={selectView} maxHeight={maxHeight} />
          )}
        >
          <TaskSummary {...props} />
          {trace.runs.length > 1 && <RunPicker runs={trace.runs} />}
        </PlayerBody>
        <PlaybackControls />
        {hasUserActed && <StepAnnouncement lang={task.lang} />}
      </Screen>
    </PlaybackContext>
  );
}
