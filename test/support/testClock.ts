import { DAY_MS, MINUTE_MS, SECOND_MS } from '@dry-run/domain';

export type TestClock = ReturnType<typeof createTestClock>;

/** Creates a clock that a test can move. Unless `isFrozen`, it also follows real time. */
export function createTestClock({ isFrozen = false } = {}) {
  const startMs = Date.now();
  let offsetMs = 0;
  const getNow = () => new Date((isFrozen ? startMs : Date.now()) + offsetMs);

  return {
    getNow,
    getTimestampIn: ({ minutes }: { minutes: number }) =>
      new Date(getNow().getTime() + minutes * MINUTE_MS).toISOString(),
    advanceBy({ days = 0, minutes = 0, seconds = 0 }) {
      offsetMs += days * DAY_MS + minutes * MINUTE_MS + seconds * SECOND_MS;
    },
  };
}
