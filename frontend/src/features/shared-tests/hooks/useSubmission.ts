import type { GradedAnswer, Submission, SubmissionDetail, Test } from '@dry-run/domain';
import type { GeneratedTask } from '@dry-run/engine';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useServices } from '../../../services/services';
import { callWithToken } from '../../session/callWithToken';
import { getTestKey } from '../testCache';

export interface SubmissionWithTasks extends Submission {
  answers: (GradedAnswer & { task: GeneratedTask; taskIndex: number })[];
}

function joinTasks({ submission, tasks }: SubmissionDetail): SubmissionWithTasks {
  const answers = submission.answers.flatMap((answer, taskIndex) => {
    const task = tasks.find(({ id }) => id === answer.taskId);
    return task ? [{ ...answer, task, taskIndex }] : [];
  });
  return { ...submission, answers };
}

/** Loads a submission with the student's own tasks. */
export function useSubmission(
  test: Test,
  submissionId: string
): UseQueryResult<SubmissionWithTasks> {
  const { apiClient } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...getTestKey(test), 'submission', submissionId],
    queryFn: () =>
      callWithToken(test.ownerId, token => apiClient.getSubmission(token, test.id, submissionId)),
    select: joinTasks,
    enabled: isFocused,
  });
}
