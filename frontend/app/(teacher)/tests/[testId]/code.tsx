import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TestLoader } from '../../../../src/features/shared-tests/components/TestLoader';
import { ProjectorScreen } from '../../../../src/features/shared-tests/screens/ProjectorScreen';

export default function ProjectorRoute(): ReactElement {
  const { testId } = useLocalSearchParams<{ testId: string }>();
  return <TestLoader testId={testId}>{test => <ProjectorScreen test={test} />}</TestLoader>;
}
