import { MAX_TASK_COUNT, type TopicRating } from '@dry-run/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  IconTile,
  ListGroup,
  ListRow,
  SectionHeader,
  StorageErrorNotice,
} from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { useStartPractice } from '../../practice/hooks/useStartPractice';
import { usePreference } from '../../preferences/preferencesStore';
import { TopicScoreRow } from '../../rating/components/TopicScoreRow';
import { recommendTopics } from '../recommendTopics';

interface WorkOnNextProps {
  ratings: readonly TopicRating[];
  mistakenTemplateIds: readonly string[];
}

export function WorkOnNext({ ratings, mistakenTemplateIds }: WorkOnNextProps): ReactElement {
  const langs = usePreference('langs');
  const { count } = usePreference('practiceOptions');
  const { startTopicPractice, startRetryPractice, isPending, isError } = useStartPractice();
  const retryCount = Math.min(mistakenTemplateIds.length, MAX_TASK_COUNT);
  return (
    <>
      <SectionHeader
        title="Work on next"
        action={{ label: 'All topics', onPress: () => router.navigate('/practice') }}
      />
      {isError && <StorageErrorNotice title="Could not start practice" />}
      <ListGroup>
        {recommendTopics(ratings, langs).map(({ topic, score, difficulty }) => (
          <TopicScoreRow
            key={topic}
            accessibilityHint={`Starts ${count} tasks at difficulty ${difficulty}`}
            topic={topic}
            score={score}
            disabled={isPending}
            onPress={() => startTopicPractice({ topics: [topic], difficulty, count })}
          />
        ))}
        {retryCount > 0 && (
          <ListRow
            leading={<IconTile icon="refresh-cw" tone="warning" />}
            title={`Retry ${formatCount(retryCount, 'mistake')}`}
            subtitle="Same programs, new numbers"
            disabled={isPending}
            onPress={() => startRetryPractice(mistakenTemplateIds)}
          />
        )}
      </ListGroup>
    </>
  );
}
