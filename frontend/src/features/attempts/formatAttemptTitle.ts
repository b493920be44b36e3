import { TOPIC_IDS } from '@dry-run/engine';

import { formatTopics } from '../../formatting/formatTopics';
import type { Attempt } from './attempt';

const MAX_NAMED_TOPIC_COUNT = 2;

export function formatAttemptTitle({ title, topics }: Attempt): string {
  if (title !== null) {
    return title;
  }
  const isListLong = topics.length > MAX_NAMED_TOPIC_COUNT && topics.length < TOPIC_IDS.length;
  return isListLong ? `${topics.length} topics` : formatTopics(topics);
}
