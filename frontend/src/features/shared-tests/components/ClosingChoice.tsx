import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { isFuture } from 'date-fns/isFuture';
import { startOfHour } from 'date-fns/startOfHour';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { RadioRow } from '../../../components/RadioRow';
import { Column, IconTile, ListGroup, ListRow, SectionHeader } from '../../../components/ui';
import { formatDateTime } from '../../../formatting/formatDateTime';
import type { DateTimePickerProps } from '../../../services/dateTimePicker';
import { useServices } from '../../../services/services';

/** Leaves time to save before the earliest selectable `openUntil` passes. */
const MIN_OPEN_DURATION_MIN = 5;

const TIMED_OPTION = {
  title: 'When everyone’s time is up',
  subtitle: 'For a lesson: it closes 2 minutes after the last student’s timer ends',
};
const UNTIMED_OPTION = {
  title: 'When I close it',
  subtitle: 'With no time limit, it stays open until you close it',
};

type PickerDates = Pick<DateTimePickerProps, 'initialDate' | 'minimumDate'>;

function getPickerDates(openUntil: string | null): PickerDates {
  const now = new Date();
  const tomorrow = startOfHour(addDays(now, 1));
  return {
    initialDate: openUntil !== null && isFuture(openUntil) ? new Date(openUntil) : tomorrow,
    minimumDate: addMinutes(now, MIN_OPEN_DURATION_MIN),
  };
}

interface ClosingChoiceProps {
  timeLimitMin: number;
  openUntil: string | null;
  onChange: (openUntil: string | null) => void;
}

export function ClosingChoice({
  timeLimitMin,
  openUntil,
  onChange,
}: ClosingChoiceProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [pickerDates, setPickerDates] = useState<PickerDates | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerDates(getPickerDates(openUntil));
  }

  function confirmDate(date: Date): void {
    setPickerDates(null);
    onChange(date.toISOString());
  }

  return (
    <>
      <SectionHeader title="When does it close?" />
      <Column role="radiogroup" aria-label="When does it close?">
        <ListGroup>
          <RadioRow
            {...(timeLimitMin === 0 ? UNTIMED_OPTION : TIMED_OPTION)}
            isSelected={openUntil === null}
            onPress={() => onChange(null)}
          />
          <RadioRow
            title="On a date"
            subtitle="For homework: it stays open for latecomers until then"
            isSelected={openUntil !== null}
            onPress={openPicker}
          />
        </ListGroup>
      </Column>
      {openUntil !== null && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon="calendar" />}
            title={`Open until ${formatDateTime(openUntil)}`}
            subtitle="Change the date or time"
            onPress={openPicker}
          />
        </ListGroup>
      )}
      {pickerDates && (
        <DateTimePicker
          {...pickerDates}
          onConfirm={confirmDate}
          onCancel={() => setPickerDates(null)}
        />
      )}
    </>
  );
}
