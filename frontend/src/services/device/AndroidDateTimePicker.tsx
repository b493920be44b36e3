import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { max } from 'date-fns/max';
import { useEffect, useEffectEvent, useState } from 'react';

import type { DateTimePickerProps } from '../dateTimePicker';

/** Android has no combined picker, so this opens its date dialog and then its time dialog. */
export function AndroidDateTimePicker({
  initialDate,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [selectedDay, setSelectedDay] = useState<Date | null>(null);
  const mode = selectedDay === null ? 'date' : 'time';

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: selectedDay ?? initialDate,
      minimumDate,
      onDismiss: onCancel,
      onError: onCancel,
      onValueChange(_event, date) {
        if (mode === 'date') {
          setSelectedDay(date);
        } else {
          // The time dialog ignores minimumDate.
          onConfirm(max([date, minimumDate]));
        }
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
