import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, QueryContent, Screen, ScreenBody } from '../../../components/ui';
import { findAnsweredTask, type AttemptTaskKey } from '../../attempts/answerQueries';
import { useHistoryQuery } from '../../attempts/hooks/useHistoryQuery';
import { ReviewHeader } from '../components/ReviewHeader';
import { TaskReviewScreen } from './TaskReviewScreen';

export function AttemptTaskScreen(taskKey: AttemptTaskKey): ReactElement {
  const answerQuery = useHistoryQuery(['answeredTask', taskKey], (reader, ownerId) =>
    findAnsweredTask(reader, ownerId, taskKey)
  );
  if (answerQuery.data) {
    return <TaskReviewScreen task={answerQuery.data.task} answer={answerQuery.data} />;
  }
  return (
    <Screen>
      <ReviewHeader />
      <ScreenBody>
        <QueryContent
          query={answerQuery}
          skeletonHeights={[68, 180, 44, 108]}
          errorTitle="Could not load this task"
        >
          {() => (
            <EmptyState
              icon="eye-off"
              title="Nothing to step through"
              message="This task has not been marked yet, or its attempt was deleted."
              action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
            />
          )}
        </QueryContent>
      </ScreenBody>
    </Screen>
  );
}
