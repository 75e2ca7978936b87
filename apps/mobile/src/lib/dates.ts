import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** The phone's own calendar day, as records store it: "2027-03-09". */
export const toDay = (time: Date | string) => formatISO(time, { representation: 'date' });

/** "9 Mar 2027", from a stored day or time. */
export const formatDay = (iso: string) => format(parseISO(iso), 'd MMM yyyy');

/** "Tomorrow", "Tue 9 Mar", or in another year "9 Mar 2026". */
export function formatNearbyDay(iso: string, now: Date): string {
  const date = parseISO(iso);
  const nearby = NEARBY_DAYS[differenceInCalendarDays(date, now)];
  return nearby ?? (isSameYear(date, now) ? format(date, 'EEE d MMM') : formatDay(iso));
}

/** "Tomorrow, 9:00" or "Tue 9 Mar, 14:30". */
export const formatMoment = (iso: string, now: Date) =>
  `${formatNearbyDay(iso, now)}, ${format(parseISO(iso), 'H:mm')}`;
