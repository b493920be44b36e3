import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { IconName } from './Icon';

const OUTCOME_DISPLAY_MS = 2000;

const STATUS_CONTENT = {
  idle: { icon: 'copy', label: 'Copy' },
  pending: { icon: 'copy', label: 'Copy' },
  success: { icon: 'check', label: 'Copied' },
  error: { icon: 'alert-circle', label: 'Not copied' },
} as const;

interface CopyAction {
  icon: IconName;
  label: string;
  copyText: (text: string) => void;
}

/** Drives a Copy button, whose icon and label briefly show the outcome. */
export function useCopyAction(): CopyAction {
  const { mutate, reset, status } = useMutation({
    mutationFn: (text: string) => setStringAsync(text),
    onSuccess: () => AccessibilityInfo.announceForAccessibility(STATUS_CONTENT.success.label),
  });

  useEffect(() => {
    if (status === 'idle' || status === 'pending') {
      return;
    }
    const timeoutId = setTimeout(reset, OUTCOME_DISPLAY_MS);
    return () => clearTimeout(timeoutId);
  }, [status, reset]);

  return { ...STATUS_CONTENT[status], copyText: mutate };
}
