import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../../src/features/shared-tests/components/TestLoader';
import { TestTaskScreen } from '../../../../../src/features/shared-tests/screens/TestTaskScreen';

export default function TestTaskRoute(): ReactElement {
  const { testId, taskId } = useLocalSearchParams<{ testId: string; taskId: string }>();
  return (
    <TestLoader testId={testId}>
      {test => <TestTaskScreen test={test} taskId={taskId} />}
    </TestLoader>
  );
}
