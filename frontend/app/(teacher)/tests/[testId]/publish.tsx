import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../src/features/shared-tests/components/TestLoader';
import { PublishScreen } from '../../../../src/features/shared-tests/screens/PublishScreen';

export default function PublishRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return <TestLoader testId={testId}>{test => <PublishScreen test={test} />}</TestLoader>;
}
