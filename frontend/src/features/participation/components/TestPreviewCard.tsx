import type { TestPreview } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { Badge, Column, GradientCard, Row, Text } from '../../../components/ui';
import { formatDateTime } from '../../../formatting/formatDateTime';
import { formatTopics } from '../../../formatting/formatTopics';
import { listTestFacts, type TestFact } from '../testFacts';

function FactBadge({ icon, label }: TestFact): ReactElement {
  return <Badge tone="onBrand" leadingIcon={icon} label={label} isLarge />;
}

export function TestPreviewCard({ test }: { test: TestPreview }): ReactElement {
  const { title, topics, openUntil } = test;
  return (
    <GradientCard>
      <Column gap="xs">
        <Text role="heading" variant="title" color="onBrand">
          {title}
        </Text>
        <Text variant="small" color="onBrand">
          {formatTopics(topics)}
        </Text>
      </Column>
      <Row gap="sm" canWrap>
        {listTestFacts(test).map(fact => (
          <FactBadge key={fact.icon} {...fact} />
        ))}
        {openUntil !== null && (
          <FactBadge icon="calendar" label={`Ends ${formatDateTime(openUntil)}`} />
        )}
      </Row>
    </GradientCard>
  );
}
