import { topicIdSchema } from '@dry-run/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PrimerNotFoundScreen } from '../../../src/features/review/screens/PrimerNotFoundScreen';
import { PrimerScreen } from '../../../src/features/review/screens/PrimerScreen';

export default function PrimerRoute(): ReactElement {
  const { data: topic } = topicIdSchema.safeParse(useLocalSearchParams().topic);
  return topic ? <PrimerScreen topic={topic} /> : <PrimerNotFoundScreen />;
}
