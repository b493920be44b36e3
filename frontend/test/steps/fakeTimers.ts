import { act } from '@testing-library/react-native';

/** Gives every test of the file fake timers and clocks, which `advanceTime` moves. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());
}

/** Advances in steps, so that React runs the effects of one timeout before the next fires. */
export async function advanceTime({ minutes = 0, seconds = 0 }) {
  for (let second = 0; second < minutes * 60 + seconds; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

/** Changes the phone's wall clock alone, as its user can. */
export function shiftDeviceClock({ minutes }: { minutes: number }) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
}
