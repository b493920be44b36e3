import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../src/features/shared-tests/components/TestLoader';
import { PrintScreen } from '../../../../src/features/shared-tests/screens/PrintScreen';

export default function PrintRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return <TestLoader testId={testId}>{test => <PrintScreen test={test} />}</TestLoader>;
}
