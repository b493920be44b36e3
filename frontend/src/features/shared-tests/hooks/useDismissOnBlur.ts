import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Closes a modal when its screen loses focus, so that it does not cover the next screen. */
export function useDismissOnBlur(onDismiss: () => void): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      onDismiss();
    }
  }, [isFocused, onDismiss]);
}
