import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../src/features/shared-tests/components/TestLoader';
import { AnalysisScreen } from '../../../../src/features/shared-tests/screens/AnalysisScreen';

export default function AnalysisRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return <TestLoader testId={testId}>{test => <AnalysisScreen test={test} />}</TestLoader>;
}
