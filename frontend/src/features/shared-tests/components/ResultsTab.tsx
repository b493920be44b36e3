import type { Test } from '@dry-run/domain';
import { useState, type ReactElement } from 'react';

import { Column, Row, SegmentedControl, Text, type Segment } from '../../../components/ui';
import { useResults } from '../hooks/useResults';
import { sortSubmissions, type SortKey } from '../studentOrder';
import { AnalysisPreview } from './AnalysisPreview';
import { NoSubmissions } from './NoSubmissions';
import { RemoteContent } from './RemoteContent';
import { RemoteList } from './RemoteList';
import { ResultCounts } from './ResultCounts';
import { ResultsFooter } from './ResultsFooter';
import { SubmissionRow } from './SubmissionRow';

const SORT_SEGMENTS: readonly Segment<SortKey>[] = [
  { value: 'name', label: 'Name' },
  { value: 'score', label: 'Score' },
  { value: 'time', label: 'Time' },
];

export function ResultsTab({ test }: { test: Test }): ReactElement {
  const resultsQuery = useResults(test);
  const [sortKey, setSortKey] = useState<SortKey>('name');
  const sortControl = (
    <Row gap="md">
      <Text variant="label">Sort by</Text>
      <Column isFlexible>
        <SegmentedControl
          label="Sort by"
          segments={SORT_SEGMENTS}
          value={sortKey}
          onChange={setSortKey}
          trackColor="border"
        />
      </Column>
    </Row>
  );
  return (
    <RemoteContent query={resultsQuery} skeletonHeights={[68, 220, 44, 232]}>
      {results => (
        <>
          <RemoteList
            query={resultsQuery}
            items={sortSubmissions(results.submissions, sortKey)}
            getKey={submission => submission.id}
            renderItem={submission => <SubmissionRow submission={submission} />}
            layout="rows"
            header={
              <>
                {results.test.state !== 'draft' && <ResultCounts results={results} />}
                {results.submissions.length === 0 ? (
                  <NoSubmissions state={results.test.state} />
                ) : (
                  <AnalysisPreview results={results} />
                )}
                {results.submissions.length > 1 && sortControl}
              </>
            }
          />
          <ResultsFooter results={results} />
        </>
      )}
    </RemoteContent>
  );
}
