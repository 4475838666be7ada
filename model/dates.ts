import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

export const toCalendarDay = (date: Date): string => format(date, 'yyyy-MM-dd');
export const toClockTime = (date: Date): string => format(date, 'HH:mm');

/** The month is in words, since 01/02 is a different day on each side of the Atlantic. */
export const spellDay = (iso: string): string => format(parseISO(iso), 'd MMMM yyyy');

export const spellRecentDay = (iso: string, now: Date): string => (isSameDay(parseISO(iso), now) ? 'Today' : spellDay(iso));
