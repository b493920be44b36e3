import type { Test } from '@dry-run/domain';
import type { GeneratedTask } from '@dry-run/engine';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import {
  Column,
  Divider,
  Fact,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Text,
} from '../../../components/ui';
import { OptionList } from '../../task/components/OptionList';
import { TaskStatement } from '../../task/components/TaskStatement';
import { formatInlineAnswer } from '../../task/formatInlineAnswer';
import { useTestTasks } from '../hooks/useVariants';
import { RemoteContent } from './RemoteContent';
import { RemoteList } from './RemoteList';

interface TaskPreviewProps {
  test: Test;
  task: GeneratedTask;
  taskNumber: number;
}

function TaskPreview({ test, task, taskNumber }: TaskPreviewProps): ReactElement {
  const answer = formatInlineAnswer(task.expected);
  return (
    <Column gap="md" style={styles.task}>
      <Row gap="md">
        <Text variant="label" color="secondaryText">
          Task {taskNumber} of {test.count}
        </Text>
        <Column isFlexible>
          <Divider />
        </Column>
      </Row>
      {/* The key stops a recycled cell from inheriting another listing's scroll offset. */}
      <TaskStatement key={task.id} task={task} />
      {task.options && <OptionList options={task.options} given="" expected={task.expected} />}
      <ListGroup>
        <ListRow
          aria-label={`The answer to task ${taskNumber} is ${answer}. Step through`}
          leading={<IconTile icon="check" tone="correct" />}
          title="Answer"
          subtitle={
            <Text font="codeBold" color="correct">
              {answer}
            </Text>
          }
          trailing={
            <Text variant="label" color="accent">
              Step through
            </Text>
          }
          hasChevron={false}
          onPress={() => router.navigate(`/tests/${test.id}/tasks/${task.id}`)}
        />
      </ListGroup>
    </Column>
  );
}

export function TasksTab({ test }: { test: Test }): ReactElement {
  const tasksQuery = useTestTasks(test);
  const note = test.shuffle
    ? 'Each student gets these tasks with their own numbers, in their own order.'
    : 'Every student gets exactly these tasks.';
  return (
    <RemoteContent query={tasksQuery} skeletonHeights={[40, 64, 200, 56]}>
      {tasks => (
        <RemoteList
          query={tasksQuery}
          items={tasks}
          getKey={task => task.id}
          renderItem={(task, index) => (
            <TaskPreview test={test} task={task} taskNumber={index + 1} />
          )}
          layout="cards"
          header={<Fact icon={test.shuffle ? 'shuffle' : 'users'} label={note} />}
        />
      )}
    </RemoteContent>
  );
}

const styles = StyleSheet.create({
  task: { paddingBottom: SPACING.md },
});
