import { expect, it } from 'vitest';

import { formatCountdown } from './formatCountdown';

it.each([
  [0, '0:00'],
  [245, '4:05'],
  [90 * 60, '90:00'],
  [5 * 3600, '5 h'],
  [6 * 24 * 3600, '6 days'],
])('formats %i seconds as "%s"', (totalSeconds, expected) => {
  expect(formatCountdown(totalSeconds)).toBe(expected);
});
