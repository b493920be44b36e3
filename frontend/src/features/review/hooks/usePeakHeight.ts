import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/**
 * Returns the largest height that a view has had at its current width, and its `onLayout` handler.
 * Reserving that height keeps the layout from moving back and forth between steps.
 */
export function usePeakHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [peak, setPeak] = useState({ width: 0, height: 0 });

  function recordLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width !== peak.width || layout.height > peak.height) {
      setPeak({ width: layout.width, height: layout.height });
    }
  }

  return [peak.height, recordLayout];
}
