import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyScreen } from '../../../components/ui';

export function PrimerNotFoundScreen(): ReactElement {
  return (
    <EmptyScreen
      headerTitle="Primer"
      icon="book-open"
      title="There is no such primer"
      message="The link may be mistyped. Tap a topic’s icon under Practice to open its primer."
      action={{ label: 'See the topics', onPress: () => router.dismissTo('/practice') }}
    />
  );
}
