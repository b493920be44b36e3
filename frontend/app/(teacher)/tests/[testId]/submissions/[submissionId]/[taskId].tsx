import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../../../src/features/shared-tests/components/TestLoader';
import { SubmittedAnswerScreen } from '../../../../../../src/features/shared-tests/screens/SubmittedAnswerScreen';

export default function SubmittedAnswerRoute(): ReactElement {
  const { testId, submissionId, taskId } = useLocalSearchParams<{
    testId: string;
    submissionId: string;
    taskId: string;
  }>();
  return (
    <TestLoader testId={testId}>
      {test => <SubmittedAnswerScreen test={test} submissionId={submissionId} taskId={taskId} />}
    </TestLoader>
  );
}
