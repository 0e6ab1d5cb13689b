import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

// Every time is shown in the phone's time zone.

/** "Today", "Yesterday", "Mon 4 Jan" or "28 Dec 2025". */
export function formatDay(timestamp: string): string {
  if (isToday(timestamp)) return 'Today';
  if (isYesterday(timestamp)) return 'Yesterday';
  return format(timestamp, isThisYear(timestamp) ? 'EEE d MMM' : 'd MMM yyyy');
}

const TIME_PATTERNS = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12
  ? { minute: 'h:mm a', second: 'h:mm:ss a' }
  : { minute: 'HH:mm', second: 'HH:mm:ss' };

/** "14:05" or "2:05 PM", as the phone's locale has it. */
export function formatTime(timestamp: string, precision: keyof typeof TIME_PATTERNS = 'minute'): string {
  return format(timestamp, TIME_PATTERNS[precision]);
}

/** "Today at 14:05". */
export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)} at ${formatTime(timestamp)}`;
}

/** "1 tag" or "3 tags". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** The time for today, else the day. */
export function formatTimeOrDay(timestamp: string): string {
  return isToday(timestamp) ? formatTime(timestamp) : formatDay(timestamp);
}

/** "482 913", alike on the requester's and the admin's screen. */
export function formatVerificationCode(code: string): string {
  return code.replace(/.{3}(?=.)/g, '$& ');
}

const MAX_LISTED_NAME_COUNT = 4;

/** "A", "A and B", "A, B and C", or "A, B, C and 7 more". */
export function formatNames(names: string[]): string {
  const shownCount = MAX_LISTED_NAME_COUNT - 1;
  const parts =
    names.length > MAX_LISTED_NAME_COUNT
      ? [...names.slice(0, shownCount), `${(names.length - shownCount).toLocaleString('en')} more`]
      : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** "today", "yesterday" or "Mon 4 Jan". */
export function formatDayInSentence(timestamp: string): string {
  const day = formatDay(timestamp);
  return /\d/.test(day) ? day : day.toLowerCase();
}
