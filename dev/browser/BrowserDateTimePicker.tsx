import { format } from 'date-fns/format';
import { useRef, type ReactElement } from 'react';

import { SPACING } from '@dry-run/frontend/constants/layout';
import type { DateTimePickerProps } from '@dry-run/frontend/src/services/dateTimePicker';
import { DateTimeSheet } from '@dry-run/frontend/src/services/device/DateTimeSheet';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export function BrowserDateTimePicker({
  initialDate,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValidDate(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(new Date(inputRef.current.value));
    }
  }

  return (
    <DateTimeSheet onDone={confirmValidDate} onCancel={onCancel}>
      <input
        ref={inputRef}
        type="datetime-local"
        aria-label="Date and time"
        required
        min={format(minimumDate, INPUT_FORMAT)}
        defaultValue={format(initialDate, INPUT_FORMAT)}
        style={{ padding: SPACING.md, fontSize: 16 }}
      />
    </DateTimeSheet>
  );
}
