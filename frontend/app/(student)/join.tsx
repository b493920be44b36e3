import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JoinScreen } from '../../src/features/participation/screens/JoinScreen';

export default function JoinRoute(): ReactElement {
  // A link that repeats the parameter gives an array.
  const linkedCode = String(useLocalSearchParams().code ?? '');
  return <JoinScreen key={linkedCode} linkedCode={linkedCode} />;
}
