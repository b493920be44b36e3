import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../src/features/shared-tests/components/TestLoader';
import { ParticipantsScreen } from '../../../../src/features/shared-tests/screens/ParticipantsScreen';

export default function ParticipantsRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return <TestLoader testId={testId}>{test => <ParticipantsScreen test={test} />}</TestLoader>;
}
