import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog, navigateBack, Screen, StorageErrorNotice } from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { abandonPractice } from '../../attempts/abandonPractice';
import { useHistoryMutation } from '../../rating/hooks/useHistoryMutation';
import { TaskHeader } from '../../task/components/TaskHeader';
import type { UnfinishedPractice } from '../practiceQueries';
import { createPracticeStore } from '../practiceStore';
import { AnswerFooter } from './AnswerFooter';
import { FeedbackPanel } from './FeedbackPanel';
import { PracticeBody } from './PracticeBody';

function describeQuitting(answerCount: number, taskCount: number): string {
  if (answerCount === 0) {
    return 'You have not checked an answer yet, so nothing will be saved.';
  }
  return `Your ${formatCount(answerCount, 'checked answer')} will count. The ${formatCount(taskCount - answerCount, 'remaining task')} will be dropped.`;
}

export function PracticeAttempt({ practice }: { practice: UnfinishedPractice }): ReactElement {
  const { attempt, tasks } = practice;
  const [store] = useState(() => createPracticeStore(practice.answerCount));
  const taskIndex = useStore(store, state => state.taskIndex);
  const verdict = useStore(store, state => state.verdict);
  const answerCount = taskIndex + (verdict ? 1 : 0);
  const [isQuitDialogOpen, setIsQuitDialogOpen] = useState(false);
  const quitMutation = useHistoryMutation(abandonPractice);
  const hasQuit = quitMutation.isSuccess;
  const isFinished = answerCount === tasks.length;
  const task = tasks[taskIndex];

  function leaveScreen(): void {
    if (answerCount === 0) {
      navigateBack();
    } else {
      router.replace(`/attempts/${attempt.id}`);
    }
  }

  function openQuitDialog(): void {
    setIsQuitDialogOpen(true);
  }

  usePreventRemove(!isFinished && !hasQuit, openQuitDialog);

  // Navigation waits for the render in which usePreventRemove stops blocking it.
  const leaveAfterQuit = useEffectEvent(leaveScreen);
  useEffect(() => {
    if (hasQuit) {
      leaveAfterQuit();
    }
  }, [hasQuit]);

  return (
    <Screen>
      <TaskHeader
        taskIndex={taskIndex}
        taskCount={tasks.length}
        answerCount={answerCount}
        closeLabel="Quit practice"
        onClose={isFinished ? leaveScreen : openQuitDialog}
      />
      <PracticeBody store={store} tasks={tasks} />
      {task && <AnswerFooter store={store} attempt={attempt} task={task} />}
      {task && verdict && (
        <FeedbackPanel
          verdict={verdict}
          expected={task.expected}
          isGivenShown={!task.options}
          onStepThrough={() => router.navigate(`/attempts/${attempt.id}/${taskIndex}`)}
          onNext={isFinished ? leaveScreen : store.getState().showNextTask}
        />
      )}
      {isQuitDialogOpen && !hasQuit && (
        <ConfirmDialog
          title="Quit this practice?"
          message={describeQuitting(answerCount, tasks.length)}
          confirmLabel="Quit"
          cancelLabel="Keep going"
          isDestructive
          isPending={quitMutation.isPending}
          onConfirm={quitMutation.mutate}
          onCancel={() => setIsQuitDialogOpen(false)}
        >
          {quitMutation.isError && <StorageErrorNotice title="Could not quit" />}
        </ConfirmDialog>
      )}
    </Screen>
  );
}
