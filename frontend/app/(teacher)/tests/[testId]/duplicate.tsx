import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../src/features/shared-tests/components/TestLoader';
import { NewTestScreen } from '../../../../src/features/shared-tests/screens/NewTestScreen';

export default function DuplicateTestRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return <TestLoader testId={testId}>{test => <NewTestScreen sourceTest={test} />}</TestLoader>;
}
