import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  initialDate: Date;
  minimumDate: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** A modal date and time picker, open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
