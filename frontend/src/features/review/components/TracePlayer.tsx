import { TOPIC_NAMES, type Trace } from '@dry-run/engine';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Badge,
  Screen,
  SegmentedControl,
  TextButton,
  useAnnouncement,
} from '../../../components/ui';
import { describeStep, formatStepCounter } from '../describeStep';
import { usePlayback } from '../hooks/usePlayback';
import type { AnswerTilesProps } from './AnswerTiles';
import { PlaybackControls } from './PlaybackControls';
import { PlayerBody } from './PlayerBody';
import { PlayerPanes } from './PlayerPanes';
import { ReviewHeader } from './ReviewHeader';
import { RunPicker } from './RunPicker';
import { TaskSummary } from './TaskSummary';

/** In a shorter window the view switch moves to the header, which leaves its height to the panes. */
const TALL_WINDOW_HEIGHT = 700;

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
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= TALL_WINDOW_HEIGHT;
  const otherView = isTableShown ? VARIABLES_VIEW : TABLE_VIEW;

  function selectView(isTable: boolean): void {
    setIsTableShown(isTable);
    seekTo({ runIndex, stepIndex });
  }

  return (
    <Screen>
      <ReviewHeader>
        {isTall ? (
          <Badge label={TOPIC_NAMES[task.topic]} />
        ) : (
          <TextButton label={otherView.label} onPress={() => selectView(otherView.value)} />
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
            viewSwitch={
              isTall && (
                <SegmentedControl
                  label="View"
                  segments={[VARIABLES_VIEW, TABLE_VIEW]}
                  value={isTableShown}
                  onChange={selectView}
                  trackColor="border"
                />
              )
            }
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
