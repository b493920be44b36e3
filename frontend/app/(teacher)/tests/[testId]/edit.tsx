import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../src/features/shared-tests/components/TestLoader';
import { EditTestScreen } from '../../../../src/features/shared-tests/screens/EditTestScreen';

export default function EditTestRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return <TestLoader testId={testId}>{test => <EditTestScreen test={test} />}</TestLoader>;
}
