import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores touches just after mounting, for buttons that replace the one under the user's finger. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return <View style={{ pointerEvents: isBlocking ? 'none' : 'auto' }}>{children}</View>;
}
