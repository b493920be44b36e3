import { describe, expect, it } from 'vitest';

import { createTimer, getElapsedSec, getRemainingSec, restoreTimer } from './testTimer';

function createReading({ wallClockSec = 0, monotonicSec = 0, isForeground = true }) {
  return { wallClockMs: wallClockSec * 1000, monotonicMs: monotonicSec * 1000, isForeground };
}

function startTimer({ isForeground = true } = {}) {
  return createTimer({ elapsedSec: 0, remainingSec: 300 }, createReading({ isForeground }));
}

describe('getRemainingSec', () => {
  it.each([600, -600])('ignores a wall clock change of %i s in the foreground', wallClockSec => {
    const reading = createReading({ wallClockSec, monotonicSec: 10 });

    expect(getRemainingSec(startTimer(), reading)).toBe(290);
  });

  it('counts the time that the phone slept in the background', () => {
    const reading = createReading({ wallClockSec: 100, monotonicSec: 2 });

    expect(getRemainingSec(startTimer({ isForeground: false }), reading)).toBe(200);
  });

  it('ignores a wall clock that is set back in the background', () => {
    const reading = createReading({ wallClockSec: -600, monotonicSec: 20 });

    expect(getRemainingSec(startTimer({ isForeground: false }), reading)).toBe(280);
  });

  it.each([
    [299, 1],
    [300, 0],
    [301, 0],
  ])('after %i s of 300 returns %i', (monotonicSec, expected) => {
    expect(getRemainingSec(startTimer(), createReading({ monotonicSec }))).toBe(expected);
  });

  it('returns null without a deadline', () => {
    expect(getRemainingSec(createTimer({ elapsedSec: 0, remainingSec: null }))).toBeNull();
  });
});

describe('restoreTimer', () => {
  it('counts the time that the app was not running', () => {
    const reading = createReading({ wallClockSec: 100, monotonicSec: 5000 });

    expect(restoreTimer(startTimer(), reading).remainingMs).toBe(200_000);
  });

  it('adds no time for a wall clock that was set back', () => {
    const reading = createReading({ wallClockSec: -600 });

    expect(restoreTimer(startTimer(), reading).remainingMs).toBe(300_000);
  });
});

describe('getElapsedSec', () => {
  it('stops at the deadline', () => {
    expect(getElapsedSec(startTimer(), createReading({ monotonicSec: 900 }))).toBe(300);
  });
});
