import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../../../src/features/shared-tests/components/TestLoader';
import { SubmissionScreen } from '../../../../../../src/features/shared-tests/screens/SubmissionScreen';

export default function SubmissionRoute(): ReactElement {
  const { testId, submissionId } = useLocalSearchParams<{ testId: string; submissionId: string }>();
  return (
    <TestLoader testId={testId}>
      {test => <SubmissionScreen test={test} submissionId={submissionId} />}
    </TestLoader>
  );
}
