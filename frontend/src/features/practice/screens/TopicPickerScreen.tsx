import { TOPIC_IDS, type TopicId } from '@dry-run/engine';
import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import {
  Fact,
  ListGroup,
  QueryContent,
  Screen,
  ScreenBody,
  ScreenHeader,
  StorageErrorNotice,
  toggleSelection,
} from '../../../components/ui';
import { LanguagesButton } from '../../preferences/components/LanguagesButton';
import {
  usePreference,
  useSavePreferences,
  type PracticeOptions,
} from '../../preferences/preferencesStore';
import { useRatings } from '../../rating/hooks/useRatings';
import { getTopicScore } from '../../rating/topicScore';
import { TopicsHeader } from '../../task/components/TopicsHeader';
import { PracticeOptionsFooter } from '../components/PracticeOptionsFooter';
import { TopicOption } from '../components/TopicOption';

export function TopicPickerScreen(): ReactElement {
  const ratingsQuery = useRatings();
  const savePreferences = useSavePreferences();
  // Local state shows a tap at once; the stored copy follows it.
  const [options, setOptions] = useState(usePreference('practiceOptions'));

  function changeOptions(changes: Partial<PracticeOptions>): void {
    const practiceOptions = { ...options, ...changes };
    setOptions(practiceOptions);
    savePreferences.mutate({ practiceOptions });
  }

  const toggleTopic = useLatestCallback((topic: TopicId) =>
    changeOptions({ topics: toggleSelection(options.topics, topic, TOPIC_IDS) })
  );

  return (
    <Screen>
      <ScreenHeader title="Practice" trailing={<LanguagesButton tone="accent" />} />
      <ScreenBody>
        {savePreferences.isError && <StorageErrorNotice title="Your choices were not saved" />}
        <TopicsHeader topics={options.topics} onChange={topics => changeOptions({ topics })} />
        <QueryContent
          query={ratingsQuery}
          skeletonHeights={TOPIC_IDS.map(() => 46)}
          errorTitle="Could not load your topics"
        >
          {ratings => (
            <ListGroup>
              {TOPIC_IDS.map(topic => (
                <TopicOption
                  key={topic}
                  topic={topic}
                  score={getTopicScore(ratings, topic)}
                  isSelected={options.topics.includes(topic)}
                  onToggle={toggleTopic}
                />
              ))}
            </ListGroup>
          )}
        </QueryContent>
        <Fact icon="help-circle" label="New to a topic? Tap its icon for a short primer." />
      </ScreenBody>
      <PracticeOptionsFooter options={options} onChange={changeOptions} />
    </Screen>
  );
}
