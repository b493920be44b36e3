import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton, EmptyState, Screen, ScreenBody, ScreenHeader } from '../../../components/ui';

export function PrimerNotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Primer" leading={<BackButton />} />
      <ScreenBody>
        <EmptyState
          icon="book-open"
          title="There is no such primer"
          message="The link may be mistyped. Every topic under Practice has one."
          action={{ label: 'See the topics', onPress: () => router.dismissTo('/practice') }}
        />
      </ScreenBody>
    </Screen>
  );
}
