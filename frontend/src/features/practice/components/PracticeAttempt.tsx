import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog, navigateBack, Screen, StorageErrorNotice } from '../../../components/ui';
import { abandonPractice } from '../../attempts/abandonPractice';
import { useHistoryMutation } from '../../rating/hooks/useHistoryMutation';
import { TaskHeader } from '../../task/components/TaskHeader';
import type { UnfinishedPractice } from '../practiceQueries';
import { createPracticeStore, getAnswerCount } from '../practiceStore';
import { AnswerFooter } from './AnswerFooter';
import { FeedbackPanel } from './FeedbackPanel';
import { PracticeBody } from './PracticeBody';

function describeQuitting(answerCount: number, taskCount: number): string {
  if (answerCount === 0) {
    return 'You have not checked an answer yet, so nothing will be saved.';
  }
  return `You have checked ${answerCount} of ${taskCount} tasks. What you checked will count, and the rest will be dropped.`;
}

export function PracticeAttempt({ practice }: { practice: UnfinishedPractice }): ReactElement {
  const { attempt, tasks } = practice;
  const [store] = useState(() => createPracticeStore(practice.answerCount));
  const taskIndex = useStore(store, state => state.taskIndex);
  const answerCount = useStore(store, getAnswerCount);
  const showNextTask = useStore(store, state => state.showNextTask);
  const [isQuitDialogOpen, setIsQuitDialogOpen] = useState(false);
  const quitMutation = useHistoryMutation(abandonPractice);
  const hasQuit = quitMutation.isSuccess;
  const isFinished = answerCount === tasks.length;
  const task = tasks[taskIndex];

  function openResult(): void {
    router.replace(`/attempts/${attempt.id}`);
  }

  function openTrace(): void {
    router.navigate(`/attempts/${attempt.id}/${store.getState().taskIndex}`);
  }

  function openQuitDialog(): void {
    setIsQuitDialogOpen(true);
  }

  usePreventRemove(!isFinished && !hasQuit, openQuitDialog);

  // Navigation waits for the render in which usePreventRemove stops blocking it.
  const leaveAfterQuit = useEffectEvent(() => (answerCount === 0 ? navigateBack() : openResult()));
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
        onClose={isFinished ? openResult : openQuitDialog}
      />
      <PracticeBody store={store} tasks={tasks} />
      {task && <AnswerFooter store={store} attempt={attempt} task={task} />}
      {task && (
        <FeedbackPanel
          store={store}
          task={task}
          onStepThrough={openTrace}
          onNext={taskIndex === tasks.length - 1 ? openResult : showNextTask}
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
