import * as v from 'valibot';
import { flag, instant, maybe, number, text, wallTime, type Of } from './fields';

export const reminderHistory = v.object({
  /** When the first of the scheduled reminders is due. */
  nextAt: maybe(wallTime),
  /** The last day (yyyy-MM-dd) on which one was shown. */
  lastDay: maybe(text),
});
export type ReminderHistory = Of<typeof reminderHistory>;

/** What a damaged piece took with it. */
export const loss = v.object({
  slice: text,
  /** The names of the rockets that it may have held rows of. For designs, those of their stand-ins. */
  rockets: v.array(text),
});
export type Loss = Of<typeof loss>;

/** A stored save, and which of its pieces could not be read, by their place in its head. */
const reading = v.object({ revision: number, lostPieces: v.array(number) });
export type Reading = Of<typeof reading>;

/** The app's own unfinished tasks and unread notices, which must outlast it being closed. */
export const housekeeping = v.object({
  /** Files that are to go. Only what is named here is ever removed. */
  discardedPhotos: v.array(text),
  /** Whose log a photo belongs in, should the system kill the app while a picker is open. */
  picking: maybe(v.object({ rocketId: text, noteId: maybe(text), isCamera: flag, since: instant })),
  /** Photo imports by rocket, while one runs or if it was cut short. `pending` names the files that it had yet to list. */
  imports: v.record(text, v.object({ total: number, added: number, pending: v.array(text) })),
  reminder: reminderHistory,
  /** The date of the backup that was opened in place of the latest records, until the user has seen it. */
  restoredFrom: maybe(instant),
  /** What could not be read when the records were opened, until the user has seen it. */
  losses: v.array(loss),
  /** By generation: what the records in use have already taken from set-aside data. */
  taken: v.record(text, reading),
  /** The generation that "Delete all data" began. Each launch removes whatever is left of earlier ones. */
  erasedBefore: maybe(number),
  /** The user has been told how to stop the browser erasing the records. */
  knowsHowToKeep: flag,
});
export type Housekeeping = Of<typeof housekeeping>;

export const NO_HOUSEKEEPING: Housekeeping = {
  discardedPhotos: [],
  picking: null,
  imports: {},
  reminder: { nextAt: null, lastDay: null },
  restoredFrom: null,
  losses: [],
  taken: {},
  erasedBefore: null,
  knowsHowToKeep: false,
};
