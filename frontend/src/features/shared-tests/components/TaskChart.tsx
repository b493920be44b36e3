import type { TaskSummary } from '@dry-run/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { getScoreColor } from '../../../../constants/colors';
import { SPACING } from '../../../../constants/layout';
import { Card, Column, Row, Text, useThemeColors } from '../../../components/ui';
import { formatPercent } from '../resultText';

/** The most bars whose two-digit labels fit side by side on a 320-point screen. */
const MAX_BARS_PER_ROW = 15;
const SINGLE_ROW_HEIGHT = 68;
const WRAPPED_ROW_HEIGHT = 40;

interface BarProps {
  task: TaskSummary;
  width: DimensionValue;
  height: number;
}

function Bar({ task, width, height }: BarProps): ReactElement {
  const colors = useThemeColors();
  const valueStyle = {
    height: (height * task.correctPercent) / 100,
    backgroundColor: colors[getScoreColor(task.correctPercent)],
  };
  return (
    <Column style={{ width }}>
      <View style={[styles.track, { height, backgroundColor: colors.fill }]}>
        <View style={[styles.value, valueStyle]} />
      </View>
      <Text color="secondaryText" allowFontScaling={false} isCentered style={styles.label}>
        {task.taskNumber}
      </Text>
    </Column>
  );
}

interface TaskChartProps extends PropsWithChildren {
  tasks: readonly TaskSummary[];
}

/** A numbered bar per task. A long test wraps into rows of equal length, above `children`. */
export function TaskChart({ tasks, children }: TaskChartProps): ReactElement {
  const rowCount = Math.ceil(tasks.length / MAX_BARS_PER_ROW);
  const barsPerRow = Math.ceil(tasks.length / rowCount);
  // Rounded down, so that a rounding error cannot push a row's last bar onto the next row.
  const widthPercent = Math.floor(10000 / barsPerRow - 1) / 100;
  const height = rowCount === 1 ? SINGLE_ROW_HEIGHT : WRAPPED_ROW_HEIGHT;
  const description = tasks
    .map(task => `Task ${task.taskNumber}: ${formatPercent(task.correctPercent)}`)
    .join(', ');
  return (
    <Card>
      <Text role="heading" variant="heading">
        Correct answers by task
      </Text>
      <Row accessible role="img" aria-label={description} canWrap style={styles.bars}>
        {tasks.map(task => (
          <Bar key={task.taskId} task={task} width={`${widthPercent}%`} height={height} />
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { rowGap: SPACING.sm, marginHorizontal: -2 },
  track: { justifyContent: 'flex-end', marginHorizontal: 2, borderRadius: 4 },
  value: { minHeight: 3, borderRadius: 4 },
  label: { fontSize: 10, lineHeight: 18 },
});
