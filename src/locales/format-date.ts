import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import { getLocale } from './locale';
import { translate } from './translate';

// Constructing a formatter is a native call on Hermes, too slow to repeat for each list row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatDate(timeMs: number, options: Intl.DateTimeFormatOptions): string {
  const { languageTag } = getLocale();
  const cacheKey = languageTag + JSON.stringify(options);
  const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, options);
  formatters.set(cacheKey, formatter);
  return formatter.format(timeMs);
}

/** "20:42" or "8:42 PM". */
export function formatTime(timeMs: number): string {
  const { uses12HourClock } = getLocale();
  if (uses12HourClock === undefined) return formatDate(timeMs, { timeStyle: 'short' });
  return uses12HourClock
    ? formatDate(timeMs, { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' })
    : formatDate(timeMs, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
}

/** "20:15 – 21:45". */
export function formatTimeRange(startMs: number, endMs: number): string {
  return `${formatTime(startMs)} – ${formatTime(endMs)}`;
}

/** "Today", "Yesterday", "Tomorrow", "Fri 8 Jan", or "8 Jan 2025" in another year. */
export function formatDay(timeMs: number, nowMs: number): string {
  const dayOffset = differenceInCalendarDays(timeMs, nowMs);
  if (dayOffset === 0) return translate('format.today');
  if (dayOffset === 1) return translate('format.tomorrow');
  if (dayOffset === -1) return translate('format.yesterday');
  return isSameYear(timeMs, nowMs)
    ? formatDate(timeMs, { weekday: 'short', day: 'numeric', month: 'short' })
    : formatDate(timeMs, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** "Mon 11". */
export function formatWeekday(timeMs: number): string {
  return `${formatDate(timeMs, { weekday: 'short' })} ${new Date(timeMs).getDate()}`;
}

/** The time alone for today, otherwise "Yesterday, 20:31". */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  const time = formatTime(timeMs);
  return differenceInCalendarDays(timeMs, nowMs) === 0
    ? time
    : `${formatDay(timeMs, nowMs)}, ${time}`;
}
