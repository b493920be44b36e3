import type { StudentTask } from '@dry-run/domain';
import { TOPIC_NAMES } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { Badge, Row } from '../../../components/ui';

export function TaskBadges({ task }: { task: StudentTask }): ReactElement {
  return (
    <Row gap="sm" canWrap>
      <Badge label={TOPIC_NAMES[task.topic]} />
      <Badge label={`Difficulty ${task.difficulty}`} tone="surface" />
    </Row>
  );
}
