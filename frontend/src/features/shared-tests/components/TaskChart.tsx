import type { TaskSummary } from '@dry-run/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getScoreColor } from '../../../../constants/colors';
import { Card, Row, Text, useThemeColors } from '../../../components/ui';
import { formatPercent } from '../resultText';

/** The most bars whose two-digit labels fit side by side on a 320-point screen. */
const MAX_LABELED_BAR_COUNT = 15;
/** With more bars, only the first and the multiples of this number have a label. */
const DENSE_LABEL_INTERVAL = 5;
const BAR_HEIGHT = 68;
const LABEL_HEIGHT = 18;

interface BarProps {
  task: TaskSummary;
  isDense: boolean;
}

function Bar({ task: { taskNumber, correctPercent }, isDense }: BarProps): ReactElement {
  const colors = useThemeColors();
  const hasLabel = !isDense || taskNumber === 1 || taskNumber % DENSE_LABEL_INTERVAL === 0;
  const valueStyle = {
    height: (BAR_HEIGHT * correctPercent) / 100,
    backgroundColor: colors[getScoreColor(correctPercent)],
  };
  return (
    <View style={[styles.track, { backgroundColor: colors.fill }]}>
      <View style={[styles.value, valueStyle]} />
      {hasLabel && (
        <Text color="secondaryText" allowFontScaling={false} isCentered style={styles.label}>
          {taskNumber}
        </Text>
      )}
    </View>
  );
}

interface TaskChartProps extends PropsWithChildren {
  tasks: readonly TaskSummary[];
}

/** A bar per task, above `children`. */
export function TaskChart({ tasks, children }: TaskChartProps): ReactElement {
  const isDense = tasks.length > MAX_LABELED_BAR_COUNT;
  const description = tasks
    .map(task => `Task ${task.taskNumber}: ${formatPercent(task.correctPercent)}`)
    .join(', ');
  return (
    <Card>
      <Text role="heading" variant="heading">
        Correct answers by task
      </Text>
      <Row
        accessible
        role="img"
        aria-label={description}
        style={[styles.bars, isDense && styles.denseBars]}
      >
        {tasks.map(task => (
          <Bar key={task.taskId} task={task} isDense={isDense} />
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { justifyContent: 'space-around', gap: 4, paddingBottom: LABEL_HEIGHT },
  denseBars: { gap: 2 },
  track: {
    flex: 1,
    maxWidth: 32,
    height: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: 4,
  },
  value: { alignSelf: 'stretch', minHeight: 3, borderRadius: 4 },
  label: {
    position: 'absolute',
    top: BAR_HEIGHT,
    width: 20,
    fontSize: 10,
    lineHeight: LABEL_HEIGHT,
  },
});
