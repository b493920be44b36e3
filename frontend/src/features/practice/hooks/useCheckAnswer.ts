import { diagnoseAnswer, isAnswerCorrect, type GeneratedTask } from '@dry-run/engine';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useServices } from '../../../services/services';
import type { Attempt } from '../../attempts/attempt';
import { invalidateHistory } from '../../rating/historyCache';
import { recomputeRatings } from '../../rating/ratingQueries';
import { recordPracticeAnswer } from '../practiceQueries';
import type { PracticeStore, Verdict } from '../practiceStore';
import { useForegroundStopwatch } from './useForegroundStopwatch';

interface AnswerChecker {
  /** An empty `given` skips the task. The verdict appears only once the answer is stored. */
  checkAnswer: (given: string) => void;
  isError: boolean;
}

export function useCheckAnswer(
  store: PracticeStore,
  attempt: Attempt,
  task: GeneratedTask
): AnswerChecker {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const getElapsedMs = useForegroundStopwatch();

  async function saveAnswer(given: string): Promise<Verdict> {
    const correct = isAnswerCorrect(task, given);
    const diagnosis = correct ? null : diagnoseAnswer(task, given);
    await database.runTransaction(async transaction => {
      await recordPracticeAnswer(transaction, attempt, {
        id: randomUUID(),
        task,
        taskIndex: store.getState().taskIndex,
        given,
        correct,
        misconceptionId: diagnosis?.misconceptionId ?? null,
        ms: getElapsedMs(),
        recordedAt: new Date().toISOString(),
      });
      await recomputeRatings(transaction, attempt.ownerId);
    });
    return { given, correct, diagnosis };
  }

  function showVerdict(verdict: Verdict): void {
    store.setState({ verdict });
    void notificationAsync(
      verdict.correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Error
    );
    if (store.getState().taskIndex === attempt.taskCount - 1) {
      void invalidateHistory(queryClient);
    }
  }

  const { mutate, isError } = useMutation({
    mutationFn: saveAnswer,
    onSuccess: showVerdict,
    onSettled: () => store.setState({ isSaving: false }),
  });

  function checkAnswer(given: string): void {
    // The store changes synchronously, so a second tap before the next render is ignored too.
    const { isSaving, verdict } = store.getState();
    if (!isSaving && verdict === null) {
      store.setState({ isSaving: true });
      mutate(given.trim());
    }
  }

  return { checkAnswer, isError };
}
