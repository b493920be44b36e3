import { TOPIC_IDS, TOPIC_NAMES, type TopicId } from '@dry-run/engine';

/** Names `topics` in the order of the topic picker. */
export function formatTopics(topics: readonly TopicId[]): string {
  if (topics.length === TOPIC_IDS.length) {
    return 'All topics';
  }
  return TOPIC_IDS.filter(topic => topics.includes(topic))
    .map(topic => TOPIC_NAMES[topic])
    .join(', ');
}
