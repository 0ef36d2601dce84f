import * as v from 'valibot';
import { flag, maybe, number, text, wallTime, type Of } from './fields';

// prettier-ignore
export const STAGES = ['planning', 'airframe', 'fins', 'motor mount', 'recovery', 'finishing', 'flight', 'repair'] as const;
export type Stage = (typeof STAGES)[number];
export const stage = maybe(v.picklist(STAGES));

export const pixelSize = v.object({ width: number, height: number });
export type PixelSize = Of<typeof pixelSize>;

export const logEntry = v.object({
  id: text,
  rocketId: text,
  kind: v.picklist(['note', 'photo']),
  /** The note, or the photo's caption. */
  text: maybe(text),
  /** Relative to the document folder, whose path changes with app updates. */
  photoUri: maybe(text),
  photoSize: maybe(pixelSize),
  /** The note that holds this photo. If there is no such note, the photo stands by itself. */
  noteId: maybe(text),
  /** Of the file that was picked, to know it again. */
  fingerprint: maybe(text),
  stage,
  at: wallTime,
});
export type LogEntry = Of<typeof logEntry>;

/** A new note or an edit that has not been saved, under its entry's id. */
export const draft = v.object({ id: text, isNew: flag, text, stage, at: wallTime });
export type Draft = Of<typeof draft>;
