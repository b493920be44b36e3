import { TOPIC_IDS, TOPIC_NAMES } from '@dry-run/engine';

import type { Attempt } from './attempt';

const MAX_NAMED_TOPIC_COUNT = 2;

export function formatAttemptTitle({ title, topics }: Attempt): string {
  if (title !== null) {
    return title;
  }
  if (topics.length === TOPIC_IDS.length) {
    return 'All topics';
  }
  const topicNames = TOPIC_IDS.filter(topic => topics.includes(topic)).map(
    topic => TOPIC_NAMES[topic]
  );
  if (topicNames.length <= MAX_NAMED_TOPIC_COUNT) {
    return topicNames.join(', ');
  }
  const [firstName = '', ...otherNames] = topicNames;
  return `${firstName} and ${otherNames.length} more`;
}
