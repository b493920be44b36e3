import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/**
 * Returns the largest height that a view has had at its current width, and its `onLayout` handler.
 * Reserving that height keeps the layout from moving back and forth between steps.
 */
export function usePeakHeight(): [number | undefined, (event: LayoutChangeEvent) => void] {
  const [peak, setPeak] = useState<LayoutRectangle>();

  function recordLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width !== peak?.width || layout.height > peak.height) {
      setPeak(layout);
    }
  }

  return [peak?.height, recordLayout];
}
