import { addMilliseconds, countSecondsBetween, SECOND_MS } from '@dry-run/domain';
import { useEffect, useState, type ReactElement } from 'react';

import { TextButton } from '../../../components/ui';

const RESEND_DELAY_SEC = 30;

interface ResendCodeButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

/** Counts down from its mount by the wall clock, so the time spent in a mail app counts. */
export function ResendCodeButton({ isDisabled, onPress }: ResendCodeButtonProps): ReactElement {
  const [remainingSec, setRemainingSec] = useState(RESEND_DELAY_SEC);

  useEffect(() => {
    const enabledAt = addMilliseconds(new Date(), RESEND_DELAY_SEC * SECOND_MS);
    const intervalId = setInterval(
      () => setRemainingSec(countSecondsBetween(new Date(), enabledAt)),
      SECOND_MS
    );
    return () => clearInterval(intervalId);
  }, []);

  return (
    <TextButton
      label={remainingSec > 0 ? `Resend code in ${remainingSec} s` : 'Resend code'}
      isDisabled={isDisabled || remainingSec > 0}
      onPress={onPress}
    />
  );
}
