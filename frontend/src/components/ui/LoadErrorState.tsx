import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface LoadErrorStateProps {
  title: string;
  onRetry: () => unknown;
}

/** Reports a failed read from the phone's storage. */
export function LoadErrorState({ title, onRetry }: LoadErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-triangle"
      tone="warning"
      title={title}
      message="Your phone's storage did not answer. Nothing was deleted."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
