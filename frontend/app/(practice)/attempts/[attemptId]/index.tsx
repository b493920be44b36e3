import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ResultScreen } from '../../../../src/features/result/screens/ResultScreen';

export default function ResultRoute(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  return <ResultScreen attemptId={attemptId} />;
}
