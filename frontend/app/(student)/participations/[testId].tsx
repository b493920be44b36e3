import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ParticipationScreen } from '../../../src/features/participation/screens/ParticipationScreen';

export default function ParticipationRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return <ParticipationScreen key={testId} testId={testId} />;
}
