import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BackButton, EmptyState, Screen, ScreenBody, ScreenHeader } from '../../../components/ui';
import { RemotePlaceholder } from './RemoteContent';

interface FallbackScreenProps {
  resourceName: 'Test' | 'Task';
  query: UseQueryResult;
}

/** Replaces a screen while `query` is loading, has failed, or has loaded without the resource. */
export function FallbackScreen({ resourceName, query }: FallbackScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={resourceName} leading={<BackButton />} />
      <ScreenBody>
        {query.isSuccess && !query.isFetching ? (
          <EmptyState
            icon="search"
            title={`This ${resourceName.toLowerCase()} was not found`}
            message="It has been deleted, or it belongs to another account."
            action={{ label: 'See your tests', onPress: () => router.dismissTo('/tests') }}
          />
        ) : (
          <RemotePlaceholder query={query} skeletonHeights={[44, 380, 56]} />
        )}
      </ScreenBody>
    </Screen>
  );
}
