import { formatDay } from '../../format';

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
