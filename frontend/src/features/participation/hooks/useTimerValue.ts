import { useEffect, useState } from 'react';

import type { TestTimer } from '../testTimer';

const POLL_INTERVAL_MS = 250;

/** Polls `readValue(timer)`, and renders the caller only when the result changes. */
export function useTimerValue<Value>(
  timer: TestTimer,
  readValue: (timer: TestTimer) => Value
): Value {
  const [value, setValue] = useState(() => readValue(timer));

  useEffect(() => {
    const intervalId = setInterval(() => {
      const currentValue = readValue(timer);
      if (currentValue !== value) {
        setValue(currentValue);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [timer, readValue, value]);

  return value;
}
