import { weakMapMemoize } from 'reselect';
import { addDays } from 'date-fns/addDays';
import { atClock, clockOf, dayOf, toDate, toWallTime } from './dates';
import type { Part, PartCategory, ReminderHistory, WallTime } from './records';
import { fold, wordsIn } from './text';

export const CATEGORY_NAMES: Record<PartCategory, string> = {
  tube: 'Tubes',
  fin: 'Fins',
  nose: 'Nose cones',
  motor: 'Motors',
  parachute: 'Parachutes',
  wadding: 'Wadding',
  other: 'Other',
};

export const isLow = (part: Part): boolean => part.minQuantity > 0 && part.quantity <= part.minQuantity;

const searchTextOf = weakMapMemoize(({ name, category }: Part) =>
  fold(`${name} ${CATEGORY_NAMES[category]}`),
);

export function searchParts(parts: Part[], query: string): Part[] {
  const words = wordsIn(query);
  return words.length
    ? parts.filter((part) => words.every((word) => searchTextOf(part).includes(word)))
    : parts;
}

export type ReminderSchedule =
  { repeats: 'never' } | { repeats: 'daily'; clock: string } | { repeats: 'on-dates'; times: WallTime[] };

// iOS keeps at most 64 pending notifications.
const DATED_REMINDERS = 60;

const daysAfter = (time: WallTime, days: number): WallTime =>
  atClock(toWallTime(addDays(toDate(time), days)), clockOf(time));

/**
 * What to schedule for a reminder at `clock`, or for none.
 * A daily trigger cannot skip today, so after today's reminder a later time gets dated ones instead.
 */
export function planReminder(
  clock: string | null,
  history: ReminderHistory,
  now: WallTime,
): { schedule: ReminderSchedule; history: ReminderHistory } {
  const { nextAt } = history;
  const firedToday = nextAt !== null && nextAt <= now && atClock(now, clockOf(nextAt)) <= now;
  const lastDay = firedToday ? dayOf(now) : history.lastDay;
  if (clock === null) return { schedule: { repeats: 'never' }, history: { nextAt: null, lastDay } };

  const today = atClock(now, clock);
  const stillAhead = today > now;
  const skipsToday = stillAhead && lastDay === dayOf(now);
  return {
    schedule: skipsToday
      ? {
          repeats: 'on-dates',
          times: Array.from({ length: DATED_REMINDERS }, (_, day) => daysAfter(today, day + 1)),
        }
      : { repeats: 'daily', clock },
    history: { nextAt: stillAhead && !skipsToday ? today : daysAfter(today, 1), lastDay },
  };
}
