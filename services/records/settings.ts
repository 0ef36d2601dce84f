import * as v from 'valibot';
import { flag, maybe, number, text, type Of } from './fields';

/** High-power certification, as NAR and Tripoli define it. 0 is none. */
export const LEVELS = [0, 1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];

/** The flying field. A null temperature is a standard day. */
export const site = v.object({ elevationM: number, temperatureC: maybe(number) });
export type Site = Of<typeof site>;

export const settings = v.object({
  site,
  /** The flier's own, for all rockets. */
  level: v.picklist(LEVELS),
  units: v.picklist(['metric', 'imperial']),
  remindersOn: flag,
  /** HH:mm */
  reminderTime: text,
});
export type Settings = Of<typeof settings>;
export type UnitSystem = Settings['units'];

export const DEFAULT_SETTINGS: Settings = {
  site: { elevationM: 0, temperatureC: null },
  level: 0,
  units: 'metric',
  remindersOn: false,
  reminderTime: '18:00',
};
