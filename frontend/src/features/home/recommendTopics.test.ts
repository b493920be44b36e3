import { TOPIC_IDS } from '@dry-run/engine';
import { expect, it } from 'vitest';

import { recommendTopics } from './recommendTopics';

function createRatings(scoresByTopic) {
  return Object.entries(scoresByTopic).map(([topic, score]) => ({
    topic,
    score,
    answersCounted: 20,
  }));
}

it('lists the two weakest topics and then an unrated one', () => {
  const ratings = createRatings({ math: 70, recursion: 38, 'while-loop': 55 });

  expect(recommendTopics(ratings, ['py']).map(({ topic }) => topic)).toEqual([
    'recursion',
    'while-loop',
    'variables',
  ]);
});

it('prefers unrated topics to strong ones', () => {
  const ratings = createRatings({ math: 90 });

  expect(recommendTopics(ratings, ['py']).map(({ score }) => score)).toEqual([null, null, null]);
});

it('treats a score that is displayed as 75 as strong', () => {
  const ratings = createRatings({ math: 74.6 });

  expect(recommendTopics(ratings, ['py']).map(({ topic }) => topic)).not.toContain('math');
});

it('raises the difficulty with the score', () => {
  const perfectScores = Object.fromEntries(TOPIC_IDS.map(topic => [topic, 100]));
  const ratings = createRatings({ ...perfectScores, math: 49, variables: 50, conditions: 75 });

  expect(recommendTopics(ratings, ['py']).map(({ difficulty }) => difficulty)).toEqual([1, 2, 3]);
});

it('omits a topic that has no template in the selected languages', () => {
  const ratings = createRatings({ recursion: 38 });

  expect(recommendTopics(ratings, ['pas']).map(({ topic }) => topic)).not.toContain('recursion');
});
