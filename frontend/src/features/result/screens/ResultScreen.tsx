import { SECOND_MS } from '@dry-run/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactElement } from 'react';

import {
  BackButton,
  EmptyState,
  Fact,
  QueryContent,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components/ui';
import { formatDateTime } from '../../../formatting/formatDateTime';
import { StreakBadge } from '../../progress/components/StreakBadge';
import { AttemptBreakdown } from '../components/AttemptBreakdown';
import { PracticeStateBadge } from '../components/PracticeStateBadge';
import { ResultFooter } from '../components/ResultFooter';
import { ScoreCard } from '../components/ScoreCard';
import { useAttemptResult } from '../hooks/useAttemptResult';
import type { AttemptResult } from '../resultQueries';

function ResultContent({ result }: { result: AttemptResult | null }): ReactElement {
  const [openedAt] = useState(() => new Date());
  if (result === null) {
    return (
      <EmptyState
        icon="trash-2"
        title="This attempt is gone"
        message="It was deleted from History."
      />
    );
  }
  const { correctCount, taskCount, durationMs, state, startedAt, finishedAt } = result.attempt;
  const hasEndedToday = isSameDay(finishedAt ?? startedAt, openedAt);
  return (
    <>
      <ScoreCard
        correctCount={correctCount ?? 0}
        taskCount={taskCount}
        durationSec={durationMs / SECOND_MS}
      >
        {hasEndedToday ? (
          <StreakBadge />
        ) : (
          <Fact icon="calendar" label={formatDateTime(startedAt)} />
        )}
        <PracticeStateBadge state={state} />
      </ScoreCard>
      <AttemptBreakdown {...result} />
    </>
  );
}

export function ResultScreen({ attemptId }: { attemptId: string }): ReactElement {
  const resultQuery = useAttemptResult(attemptId);
  return (
    <Screen>
      <ScreenHeader title="Result" leading={<BackButton icon="x" label="Close" />} />
      <ScreenBody>
        <QueryContent
          query={resultQuery}
          skeletonHeights={[144, 112, 168]}
          errorTitle="Could not load this result"
        >
          {result => <ResultContent result={result} />}
        </QueryContent>
      </ScreenBody>
      <ResultFooter answers={resultQuery.data?.answers ?? []} />
    </Screen>
  );
}
