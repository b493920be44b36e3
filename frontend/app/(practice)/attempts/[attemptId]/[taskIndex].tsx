import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AttemptTaskScreen } from '../../../../src/features/review/screens/AttemptTaskScreen';

export default function AttemptTaskRoute(): ReactElement {
  const { attemptId, taskIndex } = useLocalSearchParams<{ attemptId: string; taskIndex: string }>();
  return <AttemptTaskScreen attemptId={attemptId} taskIndex={Number(taskIndex)} />;
}
