import { summarizeResults, type TaskSummary, type TestResults } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../../../constants/layout';
import { Card, Column, Icon, Text, Touchable, useThemeColors } from '../../../components/ui';
import { describeCommonMisconception } from '../resultText';
import { TaskChart } from './TaskChart';

function countAffectedStudents(task: TaskSummary): number {
  return task.commonMisconception?.studentCount ?? 0;
}

/** Describes the misconception that the most students showed in one task, if there is any. */
function describeTopMisconception(tasks: readonly TaskSummary[]): string {
  const [topTask] = [...tasks].sort(
    (left, right) => countAffectedStudents(right) - countAffectedStudents(left)
  );
  const description = topTask && describeCommonMisconception(topTask);
  return description
    ? `Task ${topTask.taskNumber}: ${description}`
    : 'See the hardest tasks and topics';
}

interface AnalysisPreviewProps {
  results: TestResults;
}

/** The chart by task, with a link to the analysis. */
export function AnalysisPreview({ results }: AnalysisPreviewProps): ReactElement {
  const colors = useThemeColors();
  const { test, isDiagnosisPending } = results;
  const { tasks } = summarizeResults({ tasks: results.tasks, submissions: results.submissions });
  return (
    <TaskChart tasks={tasks}>
      <Touchable onPress={() => router.navigate(`/tests/${test.id}/analysis`)}>
        <Card color="warningTint" style={styles.link}>
          {isDiagnosisPending ? (
            <ActivityIndicator aria-hidden color={colors.warning} />
          ) : (
            <Icon name="alert-circle" color="warning" />
          )}
          <Column isFlexible>
            <Text variant="label" color="warning">
              What went wrong
            </Text>
            <Text variant="small" color="warning">
              {isDiagnosisPending
                ? 'Still finding the common mistakes…'
                : describeTopMisconception(tasks)}
            </Text>
          </Column>
          <Icon name="chevron-right" color="warning" />
        </Card>
      </Touchable>
    </TaskChart>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
});
