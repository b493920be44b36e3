import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton, EmptyState, Screen, ScreenBody, ScreenHeader } from '../components/ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Not found" leading={<BackButton />} />
      <ScreenBody>
        <EmptyState
          icon="compass"
          title="This screen does not exist"
          message="The link may be mistyped or out of date."
          action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
        />
      </ScreenBody>
    </Screen>
  );
}
