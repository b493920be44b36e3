import { SECOND_MS } from '@dry-run/domain';
import { describeMisconception } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { Badge, Card, Column, Row, SectionHeader, StatTile, Text } from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { formatRoundedDuration } from '../../../formatting/formatDuration';
import type { MistakeFrequency, ProgressReport, WeekTotals } from '../progressQueries';
import { RatingTrendCard } from './RatingTrendCard';

function WeekSummary({ taskCount, correctCount, durationMs }: WeekTotals): ReactElement {
  const accuracy = taskCount === 0 ? '—' : `${Math.round((100 * correctCount) / taskCount)}%`;
  return (
    <>
      <SectionHeader title="This week" />
      <Row gap="sm">
        <StatTile value={String(taskCount)} label={taskCount === 1 ? 'task' : 'tasks'} />
        <StatTile value={accuracy} label="correct" />
        <StatTile value={formatRoundedDuration(durationMs / SECOND_MS)} label="spent" />
      </Row>
    </>
  );
}

function FrequentMistakes({ mistakes }: { mistakes: readonly MistakeFrequency[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Most frequent mistakes" />
      <Card>
        {mistakes.map(({ misconceptionId, answerCount }) => (
          <Row key={misconceptionId} accessible gap="md">
            <Column isFlexible>
              <Text variant="small">
                {describeMisconception(misconceptionId)?.title ?? 'Another kind of mistake'}
              </Text>
            </Column>
            <Badge label={formatCount(answerCount, 'time')} tone="warning" />
          </Row>
        ))}
      </Card>
    </>
  );
}

export function ProgressOverview({
  ratingTrend,
  weekTotals,
  frequentMistakes,
}: ProgressReport): ReactElement {
  return (
    <Column gap="md">
      <RatingTrendCard {...ratingTrend} />
      <WeekSummary {...weekTotals} />
      {frequentMistakes.length > 0 && <FrequentMistakes mistakes={frequentMistakes} />}
    </Column>
  );
}
