import type { Trace } from '@dry-run/engine';
import { useCallback, useState, type ReactElement } from 'react';

import { Screen, useAnnouncement } from '../../../components/ui';
import { describeStep, formatStepCounter } from '../describeStep';
import { usePlayback } from '../hooks/usePlayback';
import type { AnswerTilesProps } from './AnswerTiles';
import { PlaybackControls } from './PlaybackControls';
import { PlayerBody } from './PlayerBody';
import { PlayerPanes } from './PlayerPanes';
import { RunPicker } from './RunPicker';
import { TaskSummary } from './TaskSummary';
import { ViewSwitchHeader, type PlayerView } from './ViewSwitch';

function StepAnnouncement({ message }: { message: string }): null {
  useAnnouncement(message);
  return null;
}

interface TracePlayerProps extends AnswerTilesProps {
  trace: Trace;
}

/** The whole "Step through" screen for a task that has a trace. */
export function TracePlayer(props: TracePlayerProps): ReactElement {
  const { task, trace } = props;
  const playback = usePlayback(trace);
  const { run, runIndex, step, stepIndex, actionCount, seekTo, pausePlayback } = playback;
  const [view, setView] = useState<PlayerView>('variables');
  const selectView = useCallback(
    (nextView: PlayerView) => {
      setView(nextView);
      pausePlayback();
    },
    [pausePlayback]
  );
  return (
    <Screen>
      <ViewSwitchHeader topic={task.topic} view={view} onViewChange={selectView} />
      <PlayerBody
        actionCount={actionCount}
        renderPanes={maxHeight => (
          <PlayerPanes
            task={task}
            playback={playback}
            view={view}
            onViewChange={selectView}
            maxHeight={maxHeight}
          />
        )}
      >
        <TaskSummary {...props} onSeek={seekTo} />
        {trace.runs.length > 1 && (
          <RunPicker runs={trace.runs} runIndex={runIndex} onSeek={seekTo} />
        )}
      </PlayerBody>
      <PlaybackControls playback={playback} />
      {actionCount > 0 && (
        <StepAnnouncement
          message={`${describeStep(step, task.lang)}. ${formatStepCounter(stepIndex, run)}.`}
        />
      )}
    </Screen>
  );
}
