import type { Test } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { TaskReviewScreen } from '../../review/screens/TaskReviewScreen';
import { FallbackScreen } from '../components/FallbackScreen';
import { useTestTasks } from '../hooks/useVariants';

interface TestTaskScreenProps {
  test: Test;
  taskId: string;
}

/** One of the test's own tasks, with the trace. */
export function TestTaskScreen({ test, taskId }: TestTaskScreenProps): ReactElement {
  const tasksQuery = useTestTasks(test);
  const task = tasksQuery.data?.find(({ id }) => id === taskId);
  if (!task) {
    return <FallbackScreen resourceName="Task" query={tasksQuery} />;
  }
  return <TaskReviewScreen task={task} />;
}
