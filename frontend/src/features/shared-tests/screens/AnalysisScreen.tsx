import type { Test } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { BackButton, Screen, ScreenBody, ScreenHeader } from '../../../components/ui';
import { AnalysisSections } from '../components/AnalysisSections';
import { NoSubmissions } from '../components/NoSubmissions';
import { ReloadErrorNotice, RemoteContent } from '../components/RemoteContent';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useResults } from '../hooks/useResults';

export function AnalysisScreen({ test }: { test: Test }): ReactElement {
  const resultsQuery = useResults(test);
  const pullToRefresh = usePullToRefresh(resultsQuery);
  return (
    <Screen>
      <ScreenHeader title="What went wrong" leading={<BackButton />} />
      <RemoteContent query={resultsQuery} skeletonHeights={[116, 152, 180, 240]}>
        {results => (
          <ScreenBody {...pullToRefresh}>
            {resultsQuery.isRefetchError && <ReloadErrorNotice query={resultsQuery} />}
            {results.submissions.length === 0 ? (
              <NoSubmissions test={test} />
            ) : (
              <AnalysisSections results={results} />
            )}
          </ScreenBody>
        )}
      </RemoteContent>
    </Screen>
  );
}
