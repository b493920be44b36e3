import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../src/features/shared-tests/components/TestLoader';
import { TestScreen } from '../../../../src/features/shared-tests/screens/TestScreen';

export default function TestRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return <TestLoader testId={testId}>{test => <TestScreen test={test} />}</TestLoader>;
}
