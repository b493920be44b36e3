import type { Test } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { TaskReviewScreen } from '../../review/screens/TaskReviewScreen';
import { FallbackScreen } from '../components/FallbackScreen';
import { useSubmission } from '../hooks/useSubmission';

interface SubmittedAnswerScreenProps {
  test: Test;
  submissionId: string;
  taskId: string;
}

/** A student's own task and answer, with the trace. */
export function SubmittedAnswerScreen({
  test,
  submissionId,
  taskId,
}: SubmittedAnswerScreenProps): ReactElement {
  const submissionQuery = useSubmission(test, submissionId);
  const answer = submissionQuery.data?.answers.find(candidate => candidate.taskId === taskId);
  if (!answer) {
    return <FallbackScreen resourceName="Task" query={submissionQuery} />;
  }
  return <TaskReviewScreen task={answer.task} answer={answer} givenLabel="Their answer" />;
}
