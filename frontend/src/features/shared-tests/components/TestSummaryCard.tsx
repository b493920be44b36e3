import type { Test } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { Card, Column, Fact, Text } from '../../../components/ui';
import { formatTopics } from '../../../formatting/formatTopics';
import { TestFacts } from './TestFacts';

interface TestSummaryCardProps {
  test: Test;
  heading: string;
}

/** The settings that publishing makes final. */
export function TestSummaryCard({ test, heading }: TestSummaryCardProps): ReactElement {
  const { topics, difficulty, shuffle } = test;
  return (
    <Card>
      <Text role="heading" variant="heading">
        {heading}
      </Text>
      <Column gap="sm">
        <TestFacts test={test} />
        <Fact icon="book-open" label={formatTopics(topics)} />
        <Fact
          icon="bar-chart"
          label={difficulty === 'mixed' ? 'Mixed difficulty' : `Difficulty ${difficulty}`}
        />
        <Fact
          icon={shuffle ? 'shuffle' : 'users'}
          label={shuffle ? 'A variant for each student' : 'The same tasks for everyone'}
        />
      </Column>
    </Card>
  );
}
