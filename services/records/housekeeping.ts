import * as v from 'valibot';
import { flag, instant, maybe, number, text, wallTime, type Of } from './fields';

export const reminderHistory = v.object({
  /** When the first of the scheduled reminders is due. */
  nextAt: maybe(wallTime),
  /** The last day (yyyy-MM-dd) on which one was shown. */
  lastDay: maybe(text),
});
export type ReminderHistory = Of<typeof reminderHistory>;

/** Unfinished business that must outlive the app being closed. */
export const housekeeping = v.object({
  /** Files that are to go. Only what is named here is ever removed. */
  discardedPhotos: v.array(text),
  /** Whose log a photo belongs in, should the system kill the app while a picker is open. */
  picking: maybe(v.object({ rocketId: text, noteId: maybe(text), isCamera: flag, since: instant })),
  /** By rocket, while one runs or if it was cut short. `pending` names the files that it had yet to list. */
  imports: v.record(text, v.object({ total: number, added: number, pending: v.array(text) })),
  reminder: reminderHistory,
  /** The date of the copy that was opened in place of the latest records, until the user has seen it. */
  restoredFrom: maybe(instant),
  /** Format 1's keys, until what replaces them has been read back. */
  superseded: v.array(v.object({ store: number, prefix: text })),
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
  superseded: [],
  knowsHowToKeep: false,
};
