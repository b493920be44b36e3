import { TOPIC_NAMES, type Trace } from '@dry-run/engine';
import { useState, type ReactElement } from 'react';

import {
  Badge,
  Screen,
  SegmentedControl,
  TextButton,
  useAnnouncement,
} from '../../../components/ui';
import { describeStep, formatStepCounter } from '../describeStep';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { usePlayback } from '../hooks/usePlayback';
import type { AnswerTilesProps } from './AnswerTiles';
import { PlaybackControls } from './PlaybackControls';
import { PlayerBody } from './PlayerBody';
import { PlayerPanes } from './PlayerPanes';
import { ReviewHeader } from './ReviewHeader';
import { RunPicker } from './RunPicker';
import { TaskSummary } from './TaskSummary';

const VARIABLES_VIEW = { value: false, label: 'Variables' };
const TABLE_VIEW = { value: true, label: 'Trace table' };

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
  const { run, runIndex, step, stepIndex, actionCount, seekTo } = playback;
  const [isTableShown, setIsTableShown] = useState(false);
  const isSwitchInHeader = useIsShortWindow();
  const otherView = isTableShown ? VARIABLES_VIEW : TABLE_VIEW;

  function selectView(isTable: boolean): void {
    setIsTableShown(isTable);
    seekTo({ runIndex, stepIndex });
  }

  const viewSwitch = (
    <SegmentedControl
      label="View"
      segments={[VARIABLES_VIEW, TABLE_VIEW]}
      value={isTableShown}
      onChange={selectView}
      trackColor="border"
    />
  );
  return (
    <Screen>
      <ReviewHeader>
        {isSwitchInHeader ? (
          <TextButton label={otherView.label} onPress={() => selectView(otherView.value)} />
        ) : (
          <Badge label={TOPIC_NAMES[task.topic]} />
        )}
      </ReviewHeader>
      <PlayerBody
        actionCount={actionCount}
        renderPanes={maxHeight => (
          <PlayerPanes
            task={task}
            playback={playback}
            isTableShown={isTableShown}
            maxHeight={maxHeight}
            viewSwitch={isSwitchInHeader ? null : viewSwitch}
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
