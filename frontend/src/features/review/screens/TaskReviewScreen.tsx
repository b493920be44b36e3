import { traceTask } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { Notice, Screen, ScreenBody } from '../../../components/ui';
import { TaskStatement } from '../../task/components/TaskStatement';
import { AnswerTiles, type AnswerTilesProps } from '../components/AnswerTiles';
import { ReviewHeader } from '../components/ReviewHeader';
import { TracePlayer } from '../components/TracePlayer';

export function TaskReviewScreen(props: AnswerTilesProps): ReactElement {
  const { task } = props;
  const trace = traceTask(task);
  if (trace !== null) {
    // The variants of a test's task share its ID, and their traces differ in length.
    return <TracePlayer key={task.code + task.question} {...props} trace={trace} />;
  }
  return (
    <Screen>
      <ReviewHeader />
      <ScreenBody>
        <Notice
          tone="accent"
          icon="info"
          title="No trace is available"
          message="This task comes from another version of Dry Run, so it cannot be stepped through."
        />
        <AnswerTiles {...props} />
        <TaskStatement task={task} />
      </ScreenBody>
    </Screen>
  );
}
