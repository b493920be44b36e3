import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

/** Returns "Fri 15 Jan, 18:00" in the phone's time zone, with the year unless it is this one. */
export function formatDateTime(timestamp: string): string {
  return format(timestamp, isThisYear(timestamp) ? 'EEE d MMM, HH:mm' : 'EEE d MMM yyyy, HH:mm');
}
