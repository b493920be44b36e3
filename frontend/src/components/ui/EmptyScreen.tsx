import type { ComponentProps, ReactElement } from 'react';

import { BackButton } from './BackButton';
import { EmptyState } from './EmptyState';
import { Screen, ScreenBody } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface EmptyScreenProps extends ComponentProps<typeof EmptyState> {
  headerTitle: string;
}

/** The whole screen for a route that has nothing to show. */
export function EmptyScreen({ headerTitle, ...stateProps }: EmptyScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={headerTitle} leading={<BackButton />} />
      <ScreenBody>
        <EmptyState {...stateProps} />
      </ScreenBody>
    </Screen>
  );
}
