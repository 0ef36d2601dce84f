import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Instant, WallTime } from './records';

export const instantNow = (): Instant => new Date().toISOString();

export const toWallTime = (date: Date): WallTime => lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss.SSS");

export const toDate = (time: WallTime | Instant): Date => parseISO(time);

export const dayOf = (time: WallTime): string => time.slice(0, 10);

export const clockOf = (time: WallTime): string => time.slice(11, 16);

export const onDay = (time: WallTime, day: string): WallTime => day + time.slice(10);

export const atClock = (time: WallTime, clock: string): WallTime => `${dayOf(time)}T${clock}:00.000`;

/**
 * This time of day, on the first day from today with no change of clocks near it.
 * A fixed day will not do: Hermes gives past years today's zone offset, and the system's picker does not.
 */
export function onDayWithoutClockChange(clock: string): WallTime {
  const now = new Date();
  const offsetAt = (days: number): number =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + days, 0, -1).getTimezoneOffset();
  const days =
    [0, 1, 2].find(
      (each) => offsetAt(each) === offsetAt(each + 1) && offsetAt(each + 1) === offsetAt(each + 2),
    ) ?? 0;
  return atClock(toWallTime(addDays(now, days)), clock);
}
