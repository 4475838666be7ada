import { isSameDay } from 'date-fns/isSameDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// date-fns's full formatter would bring a whole locale for these twelve words.
const MONTHS = 'January February March April May June July August September October November December'.split(' ');

export const toCalendarDay = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');
export const toClockTime = (date: Date): string => lightFormat(date, 'HH:mm');

/** The month is in words, since 01/02 is a different day on each side of the Atlantic. */
export function spellDay(iso: string): string {
  const date = parseISO(iso);
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}

export const spellRecentDay = (iso: string, now: Date): string => (isSameDay(parseISO(iso), now) ? 'Today' : spellDay(iso));
