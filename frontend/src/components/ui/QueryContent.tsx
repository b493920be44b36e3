import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => Promise<unknown> };
  skeletonHeights: readonly number[];
  errorTitle: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query on the phone's storage: a skeleton, an error with a retry, or its data. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  errorTitle,
  children,
}: QueryContentProps<Data>): ReactElement {
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        title={errorTitle}
        message="Your phone’s storage could not be read. Nothing was deleted."
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  if (query.data === undefined) {
    return <Skeleton blockHeights={skeletonHeights} />;
  }
  return <>{children(query.data)}</>;
}
