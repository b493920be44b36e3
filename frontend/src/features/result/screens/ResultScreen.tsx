import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';

import {
  BackButton,
  Badge,
  EmptyState,
  QueryContent,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components/ui';
import { StreakBadge } from '../../progress/components/StreakBadge';
import { AttemptBreakdown } from '../components/AttemptBreakdown';
import { ResultFooter } from '../components/ResultFooter';
import { ScoreCard } from '../components/ScoreCard';
import { useAttemptResult } from '../hooks/useAttemptResult';
import type { AttemptResult } from '../resultQueries';

function ResultContent({ result }: { result: AttemptResult | null }): ReactElement {
  if (result === null) {
    return (
      <EmptyState
        icon="trash-2"
        title="This attempt is gone"
        message="It was deleted from History."
      />
    );
  }
  const { correctCount, taskCount, durationMs, state, finishedAt } = result.attempt;
  return (
    <>
      <ScoreCard
        correctCount={correctCount ?? 0}
        taskCount={taskCount}
        durationSec={durationMs / 1000}
      >
        {state === 'abandoned' && <Badge label="Ended early" tone="neutral" />}
        {finishedAt !== null && isToday(finishedAt) && <StreakBadge />}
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
