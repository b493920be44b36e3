import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { EmptyState, QueryContent, ScreenBody } from '../../../components/ui';
import { AttemptBreakdown } from '../../result/components/AttemptBreakdown';
import { ResultFooter } from '../../result/components/ResultFooter';
import { ScoreCard } from '../../result/components/ScoreCard';
import { useAttemptResult } from '../../result/hooks/useAttemptResult';
import { listCountedAnswers, listUncountedAnswers } from '../givenAnswers';
import { getSyncQueryKey } from '../hooks/useSyncStatus';
import { patchParticipation } from '../participationStore';
import type { ParticipationProps, StoredParticipation } from '../storedParticipation';
import { DeliveryBadge } from './DeliveryBadge';
import { GivenAnswerSection } from './GivenAnswerSection';
import { RejectionNotice, RevealNotice } from './OutcomeNotices';

function getHeadline({ status, submission }: StoredParticipation): string | undefined {
  if (status === 'rejected') {
    return 'What counted';
  }
  return submission?.endedBy === 'timeout' ? 'Time ran out' : undefined;
}

/** The result of a submission that was delivered or rejected. */
export function SubmissionOutcome({ participation }: ParticipationProps): ReactElement {
  const { ownerId, testId, attemptId, submission, revealState } = participation;
  const resultQuery = useAttemptResult(attemptId);
  const queryClient = useQueryClient();
  const refresh = useMutation({
    mutationFn: () => queryClient.invalidateQueries({ queryKey: getSyncQueryKey(participation) }),
  });

  useFocusEffect(
    useCallback(() => {
      void patchParticipation({ ownerId, testId }, { isOutcomeSeen: true });
    }, [ownerId, testId])
  );

  return (
    <>
      <ScreenBody isRefreshing={refresh.isPending} onRefresh={() => refresh.mutate()}>
        {submission ? (
          <ScoreCard
            correctCount={submission.score}
            taskCount={submission.total}
            durationSec={submission.durationSec}
            headline={getHeadline(participation)}
          >
            <DeliveryBadge participation={participation} />
          </ScoreCard>
        ) : (
          <EmptyState
            icon="x-circle"
            tone="destructive"
            title="Submission rejected"
            message="This test has no score."
          />
        )}
        <RejectionNotice participation={participation} />
        {submission && <RevealNotice participation={participation} />}
        <GivenAnswerSection
          title="Answers that did not count"
          answers={listUncountedAnswers(participation)}
        />
        {revealState === 'revealed' ? (
          <QueryContent
            query={resultQuery}
            skeletonHeights={[112, 168]}
            errorTitle="Could not load your answers"
          >
            {result => result && result.answers.length > 0 && <AttemptBreakdown {...result} />}
          </QueryContent>
        ) : (
          <GivenAnswerSection title="Your answers" answers={listCountedAnswers(participation)} />
        )}
      </ScreenBody>
      <ResultFooter answers={resultQuery.data?.answers ?? []} />
    </>
  );
}
