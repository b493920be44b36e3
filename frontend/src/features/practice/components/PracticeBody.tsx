import type { GeneratedTask } from '@dry-run/engine';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { HIDDEN } from '../../../../constants/layout';
import { Column, ScreenBody } from '../../../components/ui';
import { OptionList } from '../../task/components/OptionList';
import { TaskStatement } from '../../task/components/TaskStatement';
import type { PracticeStore } from '../practiceStore';

interface TaskPageProps {
  task: GeneratedTask;
  selectedOption: string;
  isChecked: boolean;
  onSelect: (option: string) => void;
}

const TaskPage = memo(function TaskPage({
  task,
  selectedOption,
  isChecked,
  onSelect,
}: TaskPageProps): ReactElement {
  return (
    <ScreenBody>
      <TaskStatement task={task} />
      {task.options && (
        <OptionList
          options={task.options}
          given={selectedOption}
          expected={isChecked ? task.expected : undefined}
          onSelect={isChecked ? undefined : onSelect}
        />
      )}
    </ScreenBody>
  );
});

interface PracticeBodyProps {
  store: PracticeStore;
  tasks: readonly GeneratedTask[];
}

/** Shows the current task. The next one renders hidden after the verdict, so that Next is instant. */
export function PracticeBody({ store, tasks }: PracticeBodyProps): ReactElement[] {
  const { taskIndex, draftAnswer, verdict, setDraftAnswer } = useStore(store);
  const isChecked = verdict !== null;
  const isNextTaskRendered = useDeferredValue(isChecked) && isChecked;
  const renderedTasks = tasks.slice(taskIndex, taskIndex + (isNextTaskRendered ? 2 : 1));
  return renderedTasks.map((task, offset) => {
    const hasActiveOptions = offset === 0 && task.options !== undefined;
    return (
      <Column key={taskIndex + offset} isFlexible style={offset > 0 && HIDDEN}>
        <TaskPage
          task={task}
          selectedOption={hasActiveOptions ? (verdict?.given ?? draftAnswer) : ''}
          isChecked={hasActiveOptions && isChecked}
          onSelect={setDraftAnswer}
        />
      </Column>
    );
  });
}
