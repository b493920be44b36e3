import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import {
  BackButton,
  ConfirmDialog,
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components/ui';
import { useTimerValue } from '../hooks/useTimerValue';
import { patchParticipation } from '../participationStore';
import type { StoredParticipation } from '../storedParticipation';
import { hasTimerExpired } from '../testTimer';
import { TestOverview } from './TestOverview';
import { TestTask } from './TestTask';

interface RunningTestProps {
  participation: StoredParticipation;
}

/** Shown while the server is asked whether the time really is up. */
function ExpiredTest({ participation }: RunningTestProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={participation.title} leading={<BackButton icon="x" label="Close" />} />
      <ScreenBody>
        <EmptyState icon="clock" title="Time is up" message="Submitting your answers…" />
      </ScreenBody>
    </Screen>
  );
}

function OpenTest({ participation }: RunningTestProps): ReactElement {
  const navigation = useNavigation();
  const [isOverviewShown, setIsOverviewShown] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasDeadline = participation.timer.remainingMs !== null;

  usePreventRemove(true, ({ data }) => {
    if (isOverviewShown) {
      setIsOverviewShown(false);
    } else {
      setBlockedAction(data.action);
    }
  });

  function showTask(taskIndex: number): void {
    void patchParticipation(participation, { taskIndex });
    setIsOverviewShown(false);
  }

  function leaveTest(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <Screen>
      {isOverviewShown ? (
        <TestOverview participation={participation} onShowTask={showTask} />
      ) : (
        <TestTask
          participation={participation}
          onShowTask={showTask}
          onShowOverview={() => setIsOverviewShown(true)}
        />
      )}
      {blockedAction && (
        <ConfirmDialog
          title="Leave without submitting?"
          message={`${hasDeadline ? 'The timer keeps running. ' : ''}Your answers are kept, and you can continue from Home.`}
          confirmLabel="Leave"
          cancelLabel="Keep going"
          onConfirm={() => leaveTest(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}

export function RunningTest({ participation }: RunningTestProps): ReactElement {
  const isExpired = useTimerValue(participation.timer, hasTimerExpired);
  return isExpired ? (
    <ExpiredTest participation={participation} />
  ) : (
    <OpenTest participation={participation} />
  );
}
