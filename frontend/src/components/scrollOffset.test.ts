import { expect, it } from 'vitest';

import { getOffsetShowingRange } from './scrollOffset';

const OFFSET = 200;
const VIEWPORT_SIZE = 100;

it.each([
  ['keeps the offset for a visible range', { start: 240, end: 260, margin: 10 }, 200],
  ['scrolls forward to a later range and its margin', { start: 300, end: 320, margin: 10 }, 230],
  ['scrolls back to an earlier range and its margin', { start: 100, end: 120, margin: 10 }, 90],
  ['centres a range whose margins do not fit', { start: 400, end: 420, margin: 70 }, 360],
  [
    'shows the start of a range longer than the viewport',
    { start: 400, end: 600, margin: 10 },
    400,
  ],
  ['never returns a negative offset', { start: 0, end: 20, margin: 10 }, 0],
])('%s', (_title, range, expectedOffset) => {
  expect(getOffsetShowingRange(range, OFFSET, VIEWPORT_SIZE)).toBe(expectedOffset);
});
