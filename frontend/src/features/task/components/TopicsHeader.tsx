import { TOPIC_IDS, type TopicId } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { SectionHeader } from '../../../components/ui';

interface TopicsHeaderProps {
  topics: readonly TopicId[];
  onChange: (topics: TopicId[]) => void;
}

/** The header of a topic checklist, with an action that selects or clears every topic. */
export function TopicsHeader({ topics, onChange }: TopicsHeaderProps): ReactElement {
  const areAllSelected = topics.length === TOPIC_IDS.length;
  return (
    <SectionHeader
      title="Topics"
      action={{
        label: areAllSelected ? 'Clear all' : 'Select all',
        onPress: () => onChange(areAllSelected ? [] : [...TOPIC_IDS]),
      }}
    />
  );
}
