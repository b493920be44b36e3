import { TOPIC_IDS, TOPIC_NAMES, type TopicId } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { TOPIC_ICONS } from '../../../../constants/topicIcons';
import { CheckboxRow, IconTile, ListGroup, toggleSelection } from '../../../components/ui';

interface TopicChecklistProps {
  topics: readonly TopicId[];
  onChange: (topics: TopicId[]) => void;
}

export function TopicChecklist({ topics, onChange }: TopicChecklistProps): ReactElement {
  return (
    <ListGroup>
      {TOPIC_IDS.map(topic => (
        <CheckboxRow
          key={topic}
          leading={<IconTile icon={TOPIC_ICONS[topic]} />}
          title={TOPIC_NAMES[topic]}
          isChecked={topics.includes(topic)}
          onPress={() => onChange(toggleSelection(topics, topic, TOPIC_IDS))}
        />
      ))}
    </ListGroup>
  );
}
