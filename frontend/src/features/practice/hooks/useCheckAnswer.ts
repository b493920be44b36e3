import { isAnswerCorrect, type GeneratedTask } from '@dry-run/engine';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useStore } from 'zustand';

import { useServices } from '../../../services/services';
import type { Attempt } from '../../attempts/attempt';
import { invalidateHistory } from '../../rating/historyCache';
import { recomputeRatings } from '../../rating/ratingQueries';
import { recordPracticeAnswer } from '../practiceQueries';
import type { PracticeStore, Verdict } from '../practiceStore';
import { useDiagnoser } from './useDiagnoser';
import { useForegroundStopwatch } from './useForegroundStopwatch';

/**
 * Returns the function that checks an answer, or skips the task when `given` is empty. The verdict
 * appears only once the answer is stored.
 */
export function useCheckAnswer(
  store: PracticeStore,
  attempt: Attempt,
  task: GeneratedTask
): (given: string) => void {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const taskIndex = useStore(store, state => state.taskIndex);
  const isLastTask = taskIndex === attempt.taskCount - 1;
  const diagnoseAnswer = useDiagnoser(task);
  const getElapsedMs = useForegroundStopwatch(taskIndex);

  async function saveAnswer(given: string): Promise<Verdict> {
    const correct = isAnswerCorrect(task, given);
    const diagnosis = diagnoseAnswer(given);
    await database.runTransaction(async transaction => {
      await recordPracticeAnswer(transaction, attempt, {
        id: randomUUID(),
        task,
        taskIndex,
        given,
        correct,
        misconceptionId: diagnosis?.misconceptionId ?? null,
        ms: getElapsedMs(),
        recordedAt: new Date().toISOString(),
      });
      // No rating is on screen before the attempt ends. Quitting and launching recompute it too.
      if (isLastTask) {
        await recomputeRatings(transaction, attempt.ownerId);
      }
    });
    return { given, correct, diagnosis };
  }

  function showVerdict(verdict: Verdict): void {
    store.setState({ verdict, saveStatus: 'idle' });
    void notificationAsync(
      verdict.correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Error
    );
    if (isLastTask) {
      void invalidateHistory(queryClient);
    }
  }

  return function checkAnswer(given) {
    // The store changes synchronously, so a second tap before the next render is ignored too.
    const { saveStatus, verdict } = store.getState();
    if (saveStatus !== 'pending' && verdict === null) {
      store.setState({ saveStatus: 'pending' });
      saveAnswer(given.trim()).then(showVerdict, () => store.setState({ saveStatus: 'failed' }));
    }
  };
}
