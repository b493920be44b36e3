import { expect, it } from 'vitest';

import {
  calculateClosingTime,
  calculateLateSec,
  calculateRemainingSec,
  canStartTest,
  getTestState,
} from './timing';

const getTime = seconds => new Date(Date.UTC(2030, 0, 1) + seconds * 1000);
const START = getTime(0);
const TEST = {
  publishedAt: START,
  timeLimitMin: 5,
  openUntil: null,
  lastStartedAt: null,
  closesAt: null,
};

it.each([
  [419, 'open'],
  [420, 'closed'],
  [421, 'closed'],
])('at %i s, a test that closes at 420 s is %s', (seconds, expected) => {
  expect(getTestState({ ...TEST, closesAt: getTime(420) }, getTime(seconds))).toBe(expected);
});

it.each([
  [599, true],
  [600, false],
  [601, false],
])('at %i s, starting a test that is open until 600 s is allowed: %s', (seconds, expected) => {
  expect(canStartTest({ ...TEST, openUntil: getTime(600) }, getTime(seconds))).toBe(expected);
});

it.each([
  [299, 1],
  [299.9, 1],
  [300, 0],
  [301, 0],
])('at %d s of 300, %i s remain', (seconds, expected) => {
  expect(calculateRemainingSec(TEST, START, getTime(seconds))).toBe(expected);
});

it('has no remaining time without a limit or openUntil', () => {
  expect(calculateRemainingSec({ ...TEST, timeLimitMin: 0 }, START, START)).toBeNull();
});

it.each([
  [419, 0],
  [420, 120],
  [421, 121],
])('at %i s of 300, a delivery is %i s late', (seconds, expected) => {
  expect(calculateLateSec(TEST, START, getTime(seconds))).toBe(expected);
});

it.each([
  ['a timed test that nobody started', {}, null],
  ['a timed test', { lastStartedAt: getTime(60) }, getTime(480)],
  ['an untimed test', { lastStartedAt: START, timeLimitMin: 0 }, null],
  ['homework', { lastStartedAt: START, openUntil: getTime(3600) }, getTime(3720)],
])('calculates the closing time of %s', (_description, fields, expected) => {
  expect(calculateClosingTime({ ...TEST, ...fields })).toEqual(expected);
});
