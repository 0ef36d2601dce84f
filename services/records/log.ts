import * as v from 'valibot';
import { airframe, FINISHES } from './airframe';
import { flag, maybe, number, text, wallTime, type Of } from './fields';
import { thrustPoint } from './motor';
import { site } from './settings';

// prettier-ignore
export const STAGES = ['planning', 'airframe', 'fins', 'motor mount', 'recovery', 'finishing', 'flight', 'repair'] as const;
export type Stage = (typeof STAGES)[number];
export const stage = maybe(v.picklist(STAGES));

/** With `flights`, a motor that has no logged readings still takes its drag from the shape. */
export const dragFrom = v.picklist(['shape', 'flights', 'fixed']);

export const pixelSize = v.object({ width: number, height: number });
export type PixelSize = Of<typeof pixelSize>;

const flownMotor = v.object({
  id: text,
  /** Without a delay: "Estes C6". */
  title: text,
  curve: v.array(thrustPoint),
  propMassG: number,
  totalMassG: number,
});
export type FlownMotor = Of<typeof flownMotor>;

/** A copy of all that the flight was predicted from, so that no later edit to the rocket or the motor alters it. */
const loggedFlight = v.object({
  motor: flownMotor,
  delay: maybe(text),
  liftoffMassG: number,
  /** The loading when it was logged. The margin and a matched Cd hold for this, and not for a corrected one. */
  loadedAs: v.object({ motorId: text, dryG: number }),
  /** Null if only a liftoff mass was known. */
  margin: maybe(
    v.object({ calibers: number, state: v.picklist(['stable', 'marginal', 'unstable']), isInDoubt: flag }),
  ),
  shape: airframe,
  finish: v.picklist(FINISHES),
  dragFrom,
  /** Fixed, or matched to the flights before it. */
  cd: number,
  railLength: number,
  site,
  predictedApogeeM: number,
  measuredApogeeM: maybe(number),
  /** The flier does not want a Cd matched to it. */
  isLeftOut: flag,
});
export type LoggedFlight = Of<typeof loggedFlight>;

const anyEntry = { id: text, rocketId: text, text: maybe(text), stage, at: wallTime };

const noteEntry = v.object({
  ...anyEntry,
  kind: v.literal('note'),
  photoUri: v.null(),
  flight: maybe(loggedFlight),
});
export type NoteEntry = Of<typeof noteEntry>;

/** Its text is its caption. */
const photoEntry = v.object({
  ...anyEntry,
  kind: v.literal('photo'),
  /** Relative to the document folder, whose path changes with app updates. */
  photoUri: text,
  photoSize: maybe(pixelSize),
  /** The saved note that holds this photo. If there is no such note, the photo stands by itself. */
  noteId: maybe(text),
  /** Of the file that was picked, to know it again. */
  fingerprint: maybe(text),
});
export type PhotoEntry = Of<typeof photoEntry>;

export const logEntry = v.variant('kind', [noteEntry, photoEntry]);
export type LogEntry = Of<typeof logEntry>;

/** It stays as typed while it cannot be read. */
const typedNumber = maybe(v.union([number, text]));

/** Only the fields that were edited, so that saving them undoes nothing that was changed elsewhere. */
const entryEdits = v.partial(
  v.object({
    text,
    stage,
    /** yyyy-MM-dd */
    day: text,
    /** HH:mm */
    clock: text,
    motor: maybe(flownMotor),
    delay: maybe(text),
    liftoffMassG: typedNumber,
    measuredApogeeM: typedNumber,
  }),
);
export type EntryEdits = Of<typeof entryEdits>;

/** A new note or an edit that has not been saved, under its entry's id. */
export const draft = v.object({
  id: text,
  /** What a new note starts from. Null for an edit. */
  newNote: maybe(noteEntry),
  edits: entryEdits,
  /** The ids of the photos that join the note on Save, and of those that leave it. */
  attached: v.array(text),
  detached: v.array(text),
  /** Those of `attached` that were taken or picked for this draft. They are stored in the log, but not shown there yet. */
  imported: v.array(text),
});
export type Draft = Of<typeof draft>;
