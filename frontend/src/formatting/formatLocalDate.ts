import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar day of `date` in the phone's time zone, as `answers.local_date` holds it. */
export function formatLocalDate(date: Date | string): string {
  return formatISO(date, { representation: 'date' });
}
