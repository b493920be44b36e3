import { expect, it } from 'vitest';

import { groupAttemptsByDay } from './historyRows';

const NOW = new Date(2026, 2, 11, 18);

it('puts a heading on the first attempt of each day', () => {
  const attempts = [
    new Date(2026, 2, 11, 17),
    new Date(2026, 2, 11, 0),
    new Date(2026, 2, 10, 23),
    new Date(2026, 2, 2),
    new Date(2025, 11, 31),
  ].map(date => ({ startedAt: date.toISOString() }));

  expect(groupAttemptsByDay(attempts, NOW).map(row => row.dayHeading)).toEqual([
    'Today',
    null,
    'Yesterday',
    'Monday, 2 March',
    '31 December 2025',
  ]);
});
