import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen, ScreenBody, ScreenHeader } from '../components/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const queryErrors = useQueryErrorResetBoundary();

  function restartApp(): void {
    queryErrors.reset();
    void retry();
  }

  return (
    <Screen>
      <ScreenHeader title="Dry Run" />
      <ScreenBody>
        <EmptyState
          icon="alert-triangle"
          tone="warning"
          title="Something went wrong"
          message="Your saved answers are safe. If this keeps happening, update the app and check that your phone has free space."
          action={{ label: 'Try again', onPress: restartApp }}
        />
      </ScreenBody>
    </Screen>
  );
}
