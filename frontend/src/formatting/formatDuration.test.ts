import { expect, it } from 'vitest';

import { formatDuration, formatRoundedDuration } from './formatDuration';

it.each([
  [0, '0 s'],
  [59.6, '1 min 00 s'],
  [362, '6 min 02 s'],
  [3900, '1 h 05 min'],
])('formats %d seconds as "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [48, '48 s'],
  [59.6, '1 min'],
  [372, '6 min'],
  [9000, '2.5 h'],
])('rounds %d seconds to "%s"', (durationSec, expected) => {
  expect(formatRoundedDuration(durationSec)).toBe(expected);
});
