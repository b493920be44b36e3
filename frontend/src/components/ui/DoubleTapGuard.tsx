import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface DoubleTapGuardProps extends PropsWithChildren {
  /** For buttons that stay mounted while hidden: a change has the same effect as mounting. */
  resetKey?: number;
}

/** Ignores touches just after mounting, for buttons that replace the one under the user's finger. */
export function DoubleTapGuard({ resetKey = 0, children }: DoubleTapGuardProps): ReactElement {
  const [unblockedKey, setUnblockedKey] = useState<number | null>(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setUnblockedKey(resetKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [resetKey]);

  const pointerEvents = unblockedKey === resetKey ? 'auto' : 'none';
  return <View style={{ pointerEvents }}>{children}</View>;
}
