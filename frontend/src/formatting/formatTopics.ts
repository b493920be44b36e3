import { TOPIC_IDS, TOPIC_NAMES, type TopicId } from '@dry-run/engine';

export function formatTopics(topics: readonly TopicId[]): string {
  if (topics.length === TOPIC_IDS.length) {
    return 'All topics';
  }
  return topics.map(topic => TOPIC_NAMES[topic]).join(', ');
}
