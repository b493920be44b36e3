import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, RADIUS } from '../../../../constants/layout';
import {
  Button,
  IconButton,
  navigateBack,
  Row,
  ScreenFooter,
  useThemeColors,
} from '../../../components/ui';
import { AnswerEntry } from '../../task/components/AnswerEntry';
import { OptionList } from '../../task/components/OptionList';
import { TaskHeader } from '../../task/components/TaskHeader';
import { TaskPager } from '../../task/components/TaskPager';
import { countAnsweredTasks } from '../givenAnswers';
import { updateParticipation, useParticipation } from '../participationStore';
import { changeAnswer } from '../participationTransitions';
import type { ParticipationKey, ParticipationProps } from '../storedParticipation';
import { SaveStatus } from './SaveStatus';
import { TimerBadge } from './TimerBadge';

interface TestTaskKey extends ParticipationKey {
  taskId: string;
}

function saveAnswer({ taskId, ...participationKey }: TestTaskKey, given: string): void {
  void updateParticipation(participationKey, current => changeAnswer(current, { taskId, given }));
}

function TaskOptions(props: TestTaskKey & { options: readonly string[] }): ReactElement {
  const { testId, taskId, options } = props;
  const given = useParticipation(testId)?.answers[taskId] ?? '';
  return (
    <OptionList options={options} given={given} onSelect={option => saveAnswer(props, option)} />
  );
}

interface TestTaskProps extends ParticipationProps {
  onShowTask: (taskIndex: number) => void;
  onShowOverview: () => void;
}

export function TestTask({
  participation,
  onShowTask,
  onShowOverview,
}: TestTaskProps): ReactElement {
  const colors = useThemeColors();
  const { ownerId, testId, tasks, taskIndex, answers, timer } = participation;
  const task = tasks[taskIndex];
  if (task === undefined) {
    throw new RangeError(`taskIndex ${taskIndex} is out of bounds for ${tasks.length} tasks`);
  }
  const taskId = task.id;
  const isLastTask = taskIndex === tasks.length - 1;
  const showNext = isLastTask ? onShowOverview : (): void => onShowTask(taskIndex + 1);
  const iconButtonStyle = [styles.iconButton, { backgroundColor: colors.fill }];

  return (
    <>
      <TaskHeader
        taskIndex={taskIndex}
        taskCount={tasks.length}
        answerCount={countAnsweredTasks(participation)}
        closeLabel="Leave test"
        onClose={navigateBack}
        trailing={<TimerBadge timer={timer} />}
      />
      <TaskPager
        tasks={tasks}
        taskIndex={taskIndex}
        renderOptions={({ id, options }) =>
          options && <TaskOptions ownerId={ownerId} testId={testId} taskId={id} options={options} />
        }
      />
      <ScreenFooter>
        <SaveStatus ownerId={ownerId} testId={testId} />
        <AnswerEntry
          task={task}
          value={answers[taskId] ?? ''}
          onChange={given => saveAnswer({ ownerId, testId, taskId }, given)}
          onSubmit={showNext}
        />
        <Row gap="sm">
          <IconButton
            icon="arrow-left"
            label="Previous task"
            isDisabled={taskIndex === 0}
            onPress={() => onShowTask(taskIndex - 1)}
            style={iconButtonStyle}
          />
          <IconButton
            icon="list"
            label="All tasks"
            onPress={onShowOverview}
            style={iconButtonStyle}
          />
          <Button
            label={isLastTask ? 'Review' : 'Next'}
            trailingIcon="arrow-right"
            onPress={showNext}
            style={styles.next}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  iconButton: { width: 60, height: BUTTON_HEIGHT, borderRadius: RADIUS.button },
  next: { flex: 1 },
});
