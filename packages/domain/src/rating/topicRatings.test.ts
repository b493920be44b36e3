import { expect, it } from 'vitest';

import { calculateOverallScore, calculateTopicRatings, getRatedScore } from './topicRatings';

const getTimestamp = seconds => new Date(Date.UTC(2030, 0, 1, 0, 0, seconds)).toISOString();

function createAnswer(index, fields = {}) {
  const recordedAt = getTimestamp(index);
  return {
    id: `answer-${index}`,
    topic: 'math',
    difficulty: 1,
    correct: true,
    recordedAt,
    ...fields,
  };
}

it('weights answers by difficulty', () => {
  const answers = [createAnswer(0, { difficulty: 3 }), createAnswer(1, { correct: false })];

  expect(calculateTopicRatings(answers, null)).toEqual([
    { topic: 'math', score: 75, answersCounted: 2 },
  ]);
});

it('counts the 20 most recent answers of a topic, in any input order', () => {
  const answers = Array.from({ length: 25 }, (_, index) =>
    createAnswer(index, { correct: index >= 5 })
  );

  expect(calculateTopicRatings(answers.reverse(), null)).toMatchObject([
    { score: 100, answersCounted: 20 },
  ]);
});

it('selects the same window from simultaneous answers in any input order', () => {
  const answers = Array.from({ length: 30 }, (_, index) =>
    createAnswer(0, { id: `${index}`, correct: index < 10 })
  );

  expect(calculateTopicRatings([...answers].reverse(), null)).toEqual(
    calculateTopicRatings(answers, null)
  );
});

it('counts only the answers after resetAt', () => {
  const answers = [createAnswer(0), createAnswer(1), createAnswer(2)];

  expect(calculateTopicRatings(answers, getTimestamp(1))).toMatchObject([{ answersCounted: 1 }]);
});

it.each([
  [4, null],
  [5, 80],
])('rates a topic with %i answers as %s', (answersCounted, expected) => {
  expect(getRatedScore({ topic: 'math', score: 80, answersCounted })).toBe(expected);
});

it('averages only the rated topics', () => {
  const ratings = [
    { topic: 'math', score: 80, answersCounted: 5 },
    { topic: 'variables', score: 50, answersCounted: 20 },
    { topic: 'recursion', score: 0, answersCounted: 4 },
  ];

  expect(calculateOverallScore(ratings)).toBe(65);
});

it('has no overall score without a rated topic', () => {
  expect(calculateOverallScore([])).toBeNull();
});
