import type { StudentTask } from '@dry-run/domain';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import { HIDDEN } from '../../../../constants/layout';
import { Column, ScreenBody, useIsShortWindow } from '../../../components/ui';
import { TaskStatement } from './TaskStatement';

type OptionsRenderer<Task> = (task: Task, taskIndex: number) => ReactNode;

interface TaskPageProps<Task> {
  task: Task;
  taskIndex: number;
  isHidden: boolean;
  renderOptions: OptionsRenderer<Task>;
}

function TaskPage<Task extends StudentTask>({
  task,
  taskIndex,
  isHidden,
  renderOptions,
}: TaskPageProps<Task>): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <Column isFlexible style={isHidden && HIDDEN}>
      <ScreenBody>
        <TaskStatement task={task} isCompact={isShortWindow} />
        {renderOptions(task, taskIndex)}
      </ScreenBody>
    </Column>
  );
}

interface TaskPagerProps<Task> {
  tasks: readonly Task[];
  taskIndex: number;
  renderOptions: OptionsRenderer<Task>;
}

/** Shows the task at `taskIndex`, then renders the next one hidden, so that Next is instant. */
export function TaskPager<Task extends StudentTask>({
  tasks,
  taskIndex,
  renderOptions,
}: TaskPagerProps<Task>): ReactElement[] {
  const shownTaskIndex = useDeferredValue<number | null>(taskIndex, null);
  const pageCount = shownTaskIndex === taskIndex ? 2 : 1;
  return tasks
    .slice(taskIndex, taskIndex + pageCount)
    .map((task, offset) => (
      <TaskPage
        key={taskIndex + offset}
        task={task}
        taskIndex={taskIndex + offset}
        isHidden={offset > 0}
        renderOptions={renderOptions}
      />
    ));
}
