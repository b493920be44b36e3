import type { GeneratedTask } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OptionList } from '../../task/components/OptionList';
import { TaskPager } from '../../task/components/TaskPager';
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

interface PracticeBodyProps {
  store: PracticeStore;
  tasks: readonly GeneratedTask[];
}

export function PracticeBody({ store, tasks }: PracticeBodyProps): ReactElement {
  const currentIndex = useStore(store, state => state.taskIndex);
  return (
    <TaskPager
      tasks={tasks}
      taskIndex={currentIndex}
      renderOptions={({ options, expected }, taskIndex) =>
        options && (
          <TaskOptions store={store} taskIndex={taskIndex} options={options} expected={expected} />
        )
      }
    />
  );
}
