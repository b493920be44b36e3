import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { ScreenBody, Skeleton } from '../../../components/ui';
import { RequestErrorNotice, RequestErrorState } from '../../session/components/RequestError';

interface QueryProps<Data = unknown> {
  query: UseQueryResult<Data>;
}

interface RemotePlaceholderProps<Data = unknown> extends QueryProps<Data> {
  skeletonHeights: readonly number[];
}

/** Replaces the data of a query that has none yet: a skeleton, or the error with a retry. */
export function RemotePlaceholder({
  query,
  skeletonHeights,
}: RemotePlaceholderProps): ReactElement {
  if (query.isError) {
    return <RequestErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <Skeleton blockHeights={skeletonHeights} />;
}

interface RemoteContentProps<Data> extends RemotePlaceholderProps<Data> {
  children: (data: Data) => ReactNode;
}

/** The body of a screen that shows a server query. Loaded data stays when a reload fails. */
export function RemoteContent<Data>({
  query,
  skeletonHeights,
  children,
}: RemoteContentProps<Data>): ReactElement {
  if (query.data === undefined) {
    return (
      <ScreenBody>
        <RemotePlaceholder query={query} skeletonHeights={skeletonHeights} />
      </ScreenBody>
    );
  }
  return <>{children(query.data)}</>;
}

/** Warns that the data on screen is older than the last attempt to reload it. */
export function ReloadErrorNotice({ query }: QueryProps): ReactElement {
  return (
    <RequestErrorNotice
      error={query.error}
      message="What you see may be out of date."
      onRetry={() => void query.refetch()}
    />
  );
}
