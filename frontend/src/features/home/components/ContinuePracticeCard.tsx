import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon, ListGroup, ListRow, ProgressRing } from '../../../components/ui';
import { formatAttemptTitle } from '../../attempts/formatAttemptTitle';
import type { PracticeProgress } from '../../practice/practiceQueries';

export function ContinuePracticeCard({ attempt, answerCount }: PracticeProgress): ReactElement {
  return (
    <ListGroup>
      <ListRow
        leading={
          <ProgressRing
            percent={(100 * answerCount) / attempt.taskCount}
            size={36}
            color="scoreMedium"
          >
            <Icon name="play" size={14} color="accent" />
          </ProgressRing>
        }
        title="Continue practice"
        titleColor="accent"
        subtitle={`Task ${answerCount + 1} of ${attempt.taskCount} · ${formatAttemptTitle(attempt)}`}
        onPress={() => router.navigate('/task')}
      />
    </ListGroup>
  );
}
