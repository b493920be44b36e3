import type { TestPreview } from '@dry-run/domain';
import { TOPIC_IDS, TOPIC_NAMES } from '@dry-run/engine';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Badge, Column, GradientCard, Row, Text, type IconName } from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { formatLanguages } from '../../../formatting/formatLanguages';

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
          {topics.length === TOPIC_IDS.length
            ? 'All topics'
            : topics.map(topic => TOPIC_NAMES[topic]).join(', ')}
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
          <FactBadge icon="calendar" label={`Ends ${format(openUntil, 'd MMM, HH:mm')}`} />
        )}
      </Row>
    </GradientCard>
  );
}
