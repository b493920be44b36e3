import type { Test, TestResults } from '@dry-run/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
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

interface SortControlProps {
  sortKey: SortKey;
  onChange: (sortKey: SortKey) => void;
}

function SortControl({ sortKey, onChange }: SortControlProps): ReactElement {
  return (
    <Row gap="md">
      <Text variant="label" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
        Sort by
      </Text>
      <Column isFlexible>
        <SegmentedControl
          label="Sort by"
          segments={SORT_SEGMENTS}
          value={sortKey}
          onChange={onChange}
          trackColor="border"
        />
      </Column>
    </Row>
  );
}

interface ResultsListProps {
  query: UseQueryResult;
  results: TestResults;
}

function ResultsList({ query, results }: ResultsListProps): ReactElement {
  const { test, submissions } = results;
  const [sortKey, setSortKey] = useState<SortKey>('name');
  return (
    <RemoteList
      query={query}
      items={sortSubmissions(submissions, sortKey)}
      getKey={submission => submission.id}
      renderItem={submission => <SubmissionRow submission={submission} />}
      layout="rows"
      header={
        <>
          {test.state !== 'draft' && <ResultCounts results={results} />}
          {submissions.length === 0 ? (
            <NoSubmissions test={test} />
          ) : (
            <AnalysisPreview results={results} />
          )}
          {submissions.length > 1 && <SortControl sortKey={sortKey} onChange={setSortKey} />}
        </>
      }
    />
  );
}

export function ResultsTab({ test }: { test: Test }): ReactElement {
  const resultsQuery = useResults(test);
  return (
    <RemoteContent query={resultsQuery} skeletonHeights={[68, 220, 44, 232]}>
      {results => (
        <>
          <ResultsList query={resultsQuery} results={results} />
          <ResultsFooter results={results} />
        </>
      )}
    </RemoteContent>
  );
}
