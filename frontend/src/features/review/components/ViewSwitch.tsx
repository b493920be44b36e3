import { TOPIC_NAMES, type TopicId } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { Badge, SegmentedControl, TextButton, useIsShortWindow } from '../../../components/ui';
import { ReviewHeader } from './ReviewHeader';

export type PlayerView = 'variables' | 'table';

const VARIABLES_SEGMENT = { value: 'variables', label: 'Variables' } as const;
const TABLE_SEGMENT = { value: 'table', label: 'Trace table' } as const;

export interface ViewSwitchProps {
  view: PlayerView;
  onViewChange: (view: PlayerView) => void;
}

export function ViewSwitch({ view, onViewChange }: ViewSwitchProps): ReactElement {
  return (
    <SegmentedControl
      label="View"
      segments={[VARIABLES_SEGMENT, TABLE_SEGMENT]}
      value={view}
      onChange={onViewChange}
      trackColor="border"
    />
  );
}

/** Shows the topic, or switches the view in a short window, which has no room for a ViewSwitch. */
export function ViewSwitchHeader({
  topic,
  view,
  onViewChange,
}: ViewSwitchProps & { topic: TopicId }): ReactElement {
  const isShortWindow = useIsShortWindow();
  const { label, value } = view === 'table' ? VARIABLES_SEGMENT : TABLE_SEGMENT;
  return (
    <ReviewHeader>
      {isShortWindow ? (
        <TextButton label={label} onPress={() => onViewChange(value)} />
      ) : (
        <Badge label={TOPIC_NAMES[topic]} />
      )}
    </ReviewHeader>
  );
}
