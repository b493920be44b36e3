import type { TestPreview } from '@dry-run/domain';
import type { ReactElement } from 'react';

import { Badge, Column, GradientCard, Row, Text, type IconName } from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { formatDateTime } from '../../../formatting/formatDateTime';
import { formatLanguages } from '../../../formatting/formatLanguages';
import { formatTopics } from '../../../formatting/formatTopics';

function FactBadge({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return <Badge tone="onBrand" leadingIcon={icon} label={label} isLarge />;
}

export function TestPreviewCard({ test }: { test: TestPreview }): ReactElement {
  const { title, topics, langs, count, timeLimitMin, openUntil } = test;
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
        <FactBadge icon="list" label={formatCount(count, 'task')} />
        <FactBadge
          icon="clock"
          label={timeLimitMin === 0 ? 'No time limit' : `${timeLimitMin} min`}
        />
        <FactBadge icon="code" label={formatLanguages(langs)} />
        {openUntil !== null && (
          <FactBadge icon="calendar" label={`Ends ${formatDateTime(openUntil)}`} />
        )}
      </Row>
    </GradientCard>
  );
}
