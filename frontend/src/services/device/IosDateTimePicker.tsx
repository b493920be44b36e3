import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { max } from 'date-fns/max';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useThemeColors } from '../../components/ui';
import type { DateTimePickerProps } from '../dateTimePicker';
import { DateTimeSheet } from './DateTimeSheet';

export function IosDateTimePicker({
  initialDate,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const colors = useThemeColors();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <DateTimeSheet onDone={() => onConfirm(max([selectedDate, minimumDate]))} onCancel={onCancel}>
      <NativeDateTimePicker
        mode="datetime"
        display="inline"
        value={selectedDate}
        minimumDate={minimumDate}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </DateTimeSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
