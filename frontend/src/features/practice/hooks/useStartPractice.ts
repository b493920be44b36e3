import { MAX_TASK_COUNT } from '@dry-run/domain';
import { generateRetrySet, generateTaskSet, type GeneratedTask } from '@dry-run/engine';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { usePreference, type PracticeOptions } from '../../preferences/preferencesStore';
import { useHistoryMutation } from '../../rating/hooks/useHistoryMutation';
import { startPractice } from '../practiceQueries';

type TaskSetGenerator = (seed: number) => GeneratedTask[];

interface PracticeStarter {
  startTopicPractice: (options: PracticeOptions) => void;
  startRetryPractice: (templateIds: readonly string[]) => void;
  isPending: boolean;
  isError: boolean;
}

/** Stores a new attempt, then opens the Task screen with the router's `navigationMethod`. */
export function useStartPractice(
  navigationMethod: 'navigate' | 'replace' = 'navigate'
): PracticeStarter {
  const langs = usePreference('langs');
  const { mutate, isPending, isError } = useHistoryMutation(
    (transaction, ownerId, generateTasks: TaskSetGenerator) => {
      const [seed = 0] = getRandomValues(new Uint32Array(1));
      const start = { id: randomUUID(), ownerId, startedAt: new Date().toISOString() };
      return startPractice(transaction, start, generateTasks(seed));
    }
  );

  function startAttempt(generateTasks: TaskSetGenerator): void {
    mutate(generateTasks, { onSuccess: () => router[navigationMethod]('/task') });
  }

  return {
    startTopicPractice: options =>
      startAttempt(seed => generateTaskSet({ ...options, langs, seed })),
    startRetryPractice: templateIds =>
      startAttempt(seed =>
        generateRetrySet({ templateIds: templateIds.slice(0, MAX_TASK_COUNT), langs, seed })
      ),
    isPending,
    isError,
  };
}
