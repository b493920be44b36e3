import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { LeaveGuard } from '../../../components/LeaveGuard';
import { useTimerValue } from '../hooks/useTimerValue';
import { patchParticipation } from '../participationStore';
import type { ParticipationProps } from '../storedParticipation';
import { hasTimerExpired } from '../testTimer';
import { FinishedTest } from './FinishedTest';
import { TestOverview } from './TestOverview';
import { TestTask } from './TestTask';

function TaskNavigator({ participation }: ParticipationProps): ReactElement {
  const { ownerId, testId, timer } = participation;
  const [isOverviewShown, setIsOverviewShown] = useState(false);
  const timerWarning = timer.remainingMs === null ? '' : 'The timer keeps running. ';

  usePreventRemove(isOverviewShown, () => setIsOverviewShown(false));

  function showTask(taskIndex: number): void {
    void patchParticipation({ ownerId, testId }, { taskIndex });
    setIsOverviewShown(false);
  }

  return (
    <>
      {isOverviewShown ? (
        <TestOverview participation={participation} onShowTask={showTask} />
      ) : (
        <TestTask
          participation={participation}
          onShowTask={showTask}
          onShowOverview={() => setIsOverviewShown(true)}
        />
      )}
      <LeaveGuard
        isEnabled={!isOverviewShown}
        title="Leave without submitting?"
        message={`${timerWarning}Your answers are kept, and you can continue from Home.`}
        confirmLabel="Leave"
        cancelLabel="Keep going"
      />
    </>
  );
}

/** An expired timer hides the tasks. They return if the server reports remaining time. */
export function RunningTest({ participation }: ParticipationProps): ReactElement {
  const isExpired = useTimerValue(participation.timer, hasTimerExpired);
  return isExpired ? (
    <FinishedTest participation={participation} />
  ) : (
    <TaskNavigator participation={participation} />
  );
}
