import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyScreen } from '../components/ui';

export function NotFoundScreen(): ReactElement {
  return (
    <EmptyScreen
      headerTitle="Not found"
      icon="compass"
      title="This screen does not exist"
      message="The link may be mistyped or out of date."
      action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
    />
  );
}
