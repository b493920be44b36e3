import type { GeneratedTask } from '@dry-run/engine';
import { useDeferredValue, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { HIDDEN } from '../../../../constants/layout';
import { Column, ScreenBody } from '../../../components/ui';
import { OptionList } from '../../task/components/OptionList';
import { TaskStatement } from '../../task/components/TaskStatement';
import type { PracticeStore } from '../practiceStore';

interface TaskOptionsProps {
  store: PracticeStore;
  taskIndex: number;
  options: readonly string[];
  expected: string;
}

function TaskOptions({ store, taskIndex, options, expected }: TaskOptionsProps): ReactElement {
  const given = useStore(store, state =>
    state.taskIndex === taskIndex ? (state.verdict?.given ?? state.draftAnswer) : ''
  );
  const isChecked = useStore(
    store,
    state => state.taskIndex === taskIndex && state.verdict !== null
  );
  const setDraftAnswer = useStore(store, state => state.setDraftAnswer);
  return (
    <OptionList
      options={options}
      given={given}
      expected={isChecked ? expected : undefined}
      onSelect={isChecked ? undefined : setDraftAnswer}
    />
  );
}

interface TaskPageProps {
  store: PracticeStore;
  taskIndex: number;
  task: GeneratedTask;
  isHidden: boolean;
}

function TaskPage({ store, taskIndex, task, isHidden }: TaskPageProps): ReactElement {
  return (
    <Column isFlexible style={isHidden && HIDDEN}>
      <ScreenBody>
        <TaskStatement task={task} />
        {task.options && (
          <TaskOptions
            store={store}
            taskIndex={taskIndex}
            options={task.options}
            expected={task.expected}
          />
        )}
      </ScreenBody>
    </Column>
  );
}

interface PracticeBodyProps {
  store: PracticeStore;
  tasks: readonly GeneratedTask[];
}

/** Shows the current task. The next one renders hidden after the verdict, so that Next is instant. */
export function PracticeBody({ store, tasks }: PracticeBodyProps): ReactElement[] {
  const taskIndex = useStore(store, state => state.taskIndex);
  const isChecked = useStore(store, state => state.verdict !== null);
  const isNextTaskRendered = useDeferredValue(isChecked) && isChecked;
  const renderedTasks = tasks.slice(taskIndex, taskIndex + (isNextTaskRendered ? 2 : 1));
  return renderedTasks.map((task, offset) => (
    <TaskPage
      key={taskIndex + offset}
      store={store}
      taskIndex={taskIndex + offset}
      task={task}
      isHidden={offset > 0}
    />
  ));
}
