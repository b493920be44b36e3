import type { StudentTask } from '@dry-run/domain';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import { HIDDEN } from '../../../../constants/layout';
import { Column, ScreenBody, useIsShortWindow } from '../../../components/ui';
import { TaskBadges } from './TaskBadges';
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
        {isShortWindow && <TaskBadges task={task} />}
      </ScreenBody>
    </Column>
  );
}

interface TaskPagerProps<Task> {
  tasks: readonly Task[];
  taskIndex: number;
  renderOptions: OptionsRenderer<Task>;
}

/**
 * Shows the task at `taskIndex`. After that paint it unmounts the previous task and mounts the next
 * one hidden, so that Next only swaps two pages.
 */
export function TaskPager<Task extends StudentTask>({
  tasks,
  taskIndex,
  renderOptions,
}: TaskPagerProps<Task>): ReactNode {
  const paintedIndex = useDeferredValue<number | null>(taskIndex, null);
  const mountedIndexes =
    paintedIndex === null ? [taskIndex] : [taskIndex, paintedIndex, paintedIndex + 1];
  return tasks.map(
    (task, index) =>
      mountedIndexes.includes(index) && (
        <TaskPage
          key={index}
          task={task}
          taskIndex={index}
          isHidden={index !== taskIndex}
          renderOptions={renderOptions}
        />
      )
  );
}
