// Finds the dates in a search, as people type them: "nov 14", "14. März 2026", "3/14" or "2026-03-14".
import { weakMapMemoize } from 'reselect';
import type { WallTime } from '../records';
import { fold } from '../text';
import type { Format } from '../units';

/** What is left out may be anything. Some starts, such as the French "jui", name two months. */
export interface SoughtDate {
  year?: number;
  months?: number[];
  day?: number;
}

/** One or two letters would match a stage or a month by accident. */
export const isStartOf = (word: string, name: string): boolean => word.length >= 3 && name.startsWith(word);

const calendarOf = weakMapMemoize((format: Format) => ({
  monthNames: Array.from({ length: 12 }, (_, at) =>
    fold(format.when('month', `2001-${String(at + 1).padStart(2, '0')}-15T12:00`)),
  ),
  putsDayFirst: format.when('date', '2001-11-22T12:00').startsWith('22'),
}));

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)(?:[-/.](\d\d?))?$/;
// With dots it needs a second one, or "21.5" would be a date.
const YEAR_LAST = /^(\d\d?)(?:[-/]|\.(?=\d+\.))(\d\d?)(?:[-/.](\d{4}|\d\d)?)?$/;

function numericDateOf(word: string, format: Format): SoughtDate | null {
  const [, year, month, day] = (YEAR_FIRST.exec(word) ?? []).map(Number);
  if (year) return { year, months: [month], day: day || undefined };
  const [, first, second, last] = (YEAR_LAST.exec(word) ?? []).map(Number);
  if (!first) return null;
  const isDayFirst = first > 12 || (second <= 12 && calendarOf(format).putsDayFirst);
  return {
    year: last ? 2000 + (last % 2000) : undefined,
    months: [isDayFirst ? second : first],
    day: isDayFirst ? first : second,
  };
}

const numberIn = (pattern: RegExp, word = ''): number | undefined =>
  Number(pattern.exec(word)?.[1]) || undefined;
const dayIn = (word?: string): number | undefined =>
  numberIn(/^([0-2]?\d|3[01])(?:st|nd|rd|th)?[.,]?$/, word);
const yearIn = (word?: string): number | undefined => numberIn(/^(\d{4})$/, word);

function monthsIn(word = '', format: Format): number[] | undefined {
  const start = word.replace(/[.,]$/, '');
  const months = calendarOf(format).monthNames.flatMap((name, at) => (isStartOf(start, name) ? at + 1 : []));
  return months.length > 0 ? months : undefined;
}

/** The date that these words begin with, and how many of them it takes. A number is a day only beside a month. */
export function dateAtStartOf(
  words: readonly string[],
  format: Format,
): { date: SoughtDate; length: number } | null {
  const [first, second] = words;
  const numeric = yearIn(first) ? { year: yearIn(first) } : numericDateOf(first, format);
  if (numeric) return { date: numeric, length: 1 };
  // In "2 nov 14" the day is the 14th.
  const dayBefore = dayIn(words[2]) ? undefined : dayIn(first);
  const months = monthsIn(dayBefore ? second : first, format);
  if (!months) return null;
  const day = dayBefore ?? dayIn(second);
  const year = yearIn(words[day ? 2 : 1]);
  return { date: { year, months, day }, length: 1 + (day ? 1 : 0) + (year ? 1 : 0) };
}

export const isOnDate = (time: WallTime, { year, months, day }: SoughtDate): boolean =>
  (!year || Number(time.slice(0, 4)) === year) &&
  (!months || months.includes(Number(time.slice(5, 7)))) &&
  (!day || Number(time.slice(8, 10)) === day);
