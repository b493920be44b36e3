import {
  summarizeResults,
  type TaskSummary,
  type TestResults,
  type TopicSummary,
} from '@dry-run/domain';
import { TOPIC_NAMES } from '@dry-run/engine';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SPACING } from '../../../../constants/layout';
import { getScoreBand } from '../../../../constants/scoreBands';
import {
  Card,
  Column,
  Fact,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  ProgressBar,
  ProgressRing,
  Row,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { TopicScoreRow } from '../../rating/components/TopicScoreRow';
import { describeCommonMisconception, formatPercent } from '../resultText';
import { TaskChart } from './TaskChart';

const TONE_BY_BAND = { low: 'warning', medium: 'accent', high: 'correct' } as const;

interface ResultsProps {
  results: TestResults;
}

function AverageCard({ results: { test } }: ResultsProps): ReactElement {
  return (
    <Card accessible>
      <Row gap="lg">
        <ProgressRing percent={test.averagePercent ?? 0} size={84}>
          <Text variant="title" allowFontScaling={false}>
            {formatPercent(test.averagePercent)}
          </Text>
        </ProgressRing>
        <Column isFlexible>
          <Text variant="title">Class average</Text>
          <Text variant="small" color="secondaryText">
            {test.title}
          </Text>
          <Fact icon="users" label={formatCount(test.submittedCount, 'submission')} />
        </Column>
      </Row>
    </Card>
  );
}

function PercentText({ percent }: { percent: number }): ReactElement {
  return (
    <Text variant="label" font="bold">
      {formatPercent(percent)}
    </Text>
  );
}

function TopicRow({ topic, correctPercent }: TopicSummary): ReactElement {
  return (
    <Column
      accessible
      role="img"
      aria-label={`${TOPIC_NAMES[topic]}: ${formatPercent(correctPercent)}`}
    >
      <TopicScoreRow
        topic={topic}
        score={correctPercent}
        value={<PercentText percent={correctPercent} />}
        subtitle={
          <Column style={{ paddingVertical: SPACING.xs }}>
            <ProgressBar percent={correctPercent} />
          </Column>
        }
      />
    </Column>
  );
}

function TaskRow({ results, task }: ResultsProps & { task: TaskSummary }): ReactElement {
  const { taskId, taskNumber, topic, correctCount, correctPercent } = task;
  const share = `${correctCount} of ${results.submissions.length} correct`;
  const misconception = describeCommonMisconception(task);
  const tone = TONE_BY_BAND[getScoreBand(correctPercent)];
  return (
    <ListRow
      aria-label={`Task ${taskNumber}, ${TOPIC_NAMES[topic]}, ${share}. ${misconception ?? ''}`}
      leading={<IconTile text={String(taskNumber)} tone={tone} />}
      title={TOPIC_NAMES[topic]}
      value={<PercentText percent={correctPercent} />}
      subtitle={
        <>
          <Text variant="caption" color="secondaryText">
            {share}
          </Text>
          {misconception !== null && (
            <Text variant="caption" color="warning">
              {misconception}
            </Text>
          )}
        </>
      }
      onPress={() => router.navigate(`/tests/${results.test.id}/tasks/${taskId}`)}
    />
  );
}

function sortByCorrectPercent<Summary extends TaskSummary | TopicSummary>(
  summaries: readonly Summary[]
): Summary[] {
  return [...summaries].sort((left, right) => left.correctPercent - right.correctPercent);
}

export function AnalysisSections({ results }: ResultsProps): ReactElement {
  const { tasks, topics } = summarizeResults(results);
  return (
    <>
      <AverageCard results={results} />
      <TaskChart tasks={tasks} />
      <SectionHeader title="Correct answers by topic" />
      <ListGroup>
        {sortByCorrectPercent(topics).map(summary => (
          <TopicRow key={summary.topic} {...summary} />
        ))}
      </ListGroup>
      <SectionHeader title="Tasks, hardest first" />
      {results.isDiagnosisPending && (
        <Notice
          tone="accent"
          icon="search"
          title="Still finding the common mistakes"
          message="The marks will not change. The mistakes under each task fill in by themselves."
        />
      )}
      <ListGroup>
        {sortByCorrectPercent(tasks).map(task => (
          <TaskRow key={task.taskId} results={results} task={task} />
        ))}
      </ListGroup>
    </>
  );
}
