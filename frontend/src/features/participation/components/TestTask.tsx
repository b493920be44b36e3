import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, RADIUS } from '../../../../constants/layout';
import {
  Button,
  IconButton,
  navigateBack,
  Row,
  ScreenBody,
  ScreenFooter,
  useThemeColors,
} from '../../../components/ui';
import { AnswerEntry } from '../../task/components/AnswerEntry';
import { OptionList } from '../../task/components/OptionList';
import { TaskHeader } from '../../task/components/TaskHeader';
import { TaskStatement } from '../../task/components/TaskStatement';
import { countAnsweredTasks } from '../givenAnswers';
import { updateParticipation } from '../participationStore';
import { changeAnswer } from '../participationTransitions';
import type { ParticipationProps } from '../storedParticipation';
import { SaveStatus } from './SaveStatus';
import { TimerBadge } from './TimerBadge';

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
  const given = answers[taskId] ?? '';
  const isLastTask = taskIndex === tasks.length - 1;
  const showNext = isLastTask ? onShowOverview : (): void => onShowTask(taskIndex + 1);
  const iconButtonStyle = [styles.iconButton, { backgroundColor: colors.fill }];

  function saveAnswer(text: string): void {
    void updateParticipation({ ownerId, testId }, current =>
      changeAnswer(current, { taskId, given: text })
    );
  }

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
      <ScreenBody key={taskId}>
        <TaskStatement task={task} />
        {task.options && <OptionList options={task.options} given={given} onSelect={saveAnswer} />}
      </ScreenBody>
      <ScreenFooter>
        <SaveStatus ownerId={ownerId} testId={testId} />
        <AnswerEntry task={task} value={given} onChange={saveAnswer} onSubmit={showNext} />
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
