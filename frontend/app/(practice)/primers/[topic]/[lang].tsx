import { langSchema, topicIdSchema } from '@dry-run/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { PrimerExampleScreen } from '../../../../src/features/review/screens/PrimerExampleScreen';
import { PrimerNotFoundScreen } from '../../../../src/features/review/screens/PrimerNotFoundScreen';

const paramsSchema = z.object({ topic: topicIdSchema, lang: langSchema });

export default function PrimerExampleRoute(): ReactElement {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  return params ? <PrimerExampleScreen {...params} /> : <PrimerNotFoundScreen />;
}
