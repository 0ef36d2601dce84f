// The records that the app stores. Each schema gives both the type and the check made on saving and reading.
// They check shapes, not the forms' limits, so that a tightened limit never locks anyone out.
// Lengths are in mm and masses in g; positions run from the nose tip.
import * as v from 'valibot';

/** An ISO 8601 instant. */
export type Instant = string;
/** Wall-clock time with no zone (`2026-11-14T23:30:00.000`), so that it stays on its day wherever it is read. */
export type WallTime = string;

const text = v.string();
// JSON has no NaN or Infinity.
const number = v.pipe(v.number(), v.finite());
const flag = v.boolean();
const instant = v.pipe(text, v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d/));
const wallTime = instant;
const maybe = v.nullable;
type Of<Schema extends v.GenericSchema> = v.InferOutput<Schema>;

export const NOSE_TYPES = ['conical', 'ogive', 'parabolic', 'elliptical'] as const;
export type NoseType = (typeof NOSE_TYPES)[number];

// prettier-ignore
export const IMPULSE_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J', 'K', 'L', 'M', 'N', 'O'] as const;
export type ImpulseClass = (typeof IMPULSE_CLASSES)[number];

// prettier-ignore
export const STAGES = ['planning', 'airframe', 'fins', 'motor mount', 'recovery', 'finishing', 'flight', 'repair'] as const;
export type Stage = (typeof STAGES)[number];
const stage = maybe(v.picklist(STAGES));

export const PART_CATEGORIES = ['tube', 'fin', 'nose', 'motor', 'parachute', 'wadding', 'other'] as const;
export type PartCategory = (typeof PART_CATEGORIES)[number];

export const STEP_GROUPS = ['igniter', 'recovery', 'range', 'other'] as const;
export type StepGroup = (typeof STEP_GROUPS)[number];

export const FIN_EDGES = ['square', 'rounded'] as const;
export const FINISHES = ['bare', 'painted', 'polished'] as const;
export type Finish = (typeof FINISHES)[number];

const transition = v.object({ foreD: number, aftD: number, length: number, position: number });
export type Transition = Of<typeof transition>;

const airframe = v.object({
  noseType: v.picklist(NOSE_TYPES),
  noseLength: number,
  bodyDiameter: number,
  bodyLength: number,
  finCount: number,
  finRoot: number,
  finTip: number,
  finSpan: number,
  finSweep: number,
  finPosition: number,
  transition: maybe(transition),
});
export type Airframe = Of<typeof airframe>;

const pointMass = v.object({ massG: number, cgPositionMm: number });
export type PointMass = Of<typeof pointMass>;

/** The finished rocket on the scale and on a knife's edge, without its motor. */
const wholeWeighIn = v.object({
  id: text,
  ...pointMass.entries,
  /** The listed parts that it stands in for. Whatever they change by later still counts. */
  parts: v.array(pointMass),
  previousMassG: maybe(number),
  /** What it cleared from the rocket, to come back if it is deleted. */
  settled: v.object({ weighedAirframe: maybe(airframe), liftoffExtraG: maybe(number) }),
  /** Taken over from a duplicated rocket, so no event in this one's log. */
  isCopied: flag,
  at: wallTime,
});
export type WholeWeighIn = Of<typeof wholeWeighIn>;

const rocket = v.object({
  id: text,
  name: text,
  ...airframe.entries,
  /** Null is the default for the body's diameter. */
  finThicknessMm: maybe(number),
  finEdge: v.picklist(FIN_EDGES),
  finish: v.picklist(FINISHES),
  selectedMotorId: maybe(text),
  /** The motor's own CG; with no motor, where the last one's nozzle was. Null is flush with the tail. */
  motorPosition: maybe(number),
  /** One of the motor's delays. Null is whichever is best. */
  delay: maybe(text),
  electronicEjection: flag,
  mountDiameterMm: maybe(number),
  mountLengthMm: maybe(number),
  largestClass: maybe(v.picklist(IMPULSE_CLASSES)),
  dragFrom: v.picklist(['shape', 'fixed']),
  cd: number,
  railLength: number,
  /** What the flier's scale showed at liftoff, less the computed mass. */
  liftoffExtraG: maybe(number),
  /** Oldest first. */
  wholeWeighIns: v.array(wholeWeighIn),
  /** The shape that the masses belong to, if it is no longer this one. */
  weighedAirframe: maybe(airframe),
  coverEntryId: maybe(text),
  lastStage: stage,
  lastExportAt: maybe(instant),
  createdAt: instant,
  updatedAt: instant,
});
export type Rocket = Of<typeof rocket>;

const component = v.object({
  id: text,
  rocketId: text,
  name: text,
  ...pointMass.entries,
  /** Its mass when its balance point was last given. */
  balancedAtG: number,
  partId: maybe(text),
  updatedAt: instant,
});
export type Component = Of<typeof component>;

const weighIn = v.object({
  id: text,
  componentId: text,
  massG: number,
  /** Null if it was not balanced again. */
  cgPositionMm: maybe(number),
  previousMassG: number,
  previousCgPositionMm: number,
  at: wallTime,
});
export type WeighIn = Of<typeof weighIn>;

/** Seconds and newtons. */
const thrustPoint = v.object({ t: number, n: number });
export type ThrustPoint = Of<typeof thrustPoint>;

const motor = v.object({
  id: text,
  source: v.picklist(['bundled', 'custom']),
  manufacturer: text,
  designation: text,
  commonName: text,
  impulseClass: v.picklist(IMPULSE_CLASSES),
  diameterMm: number,
  lengthMm: number,
  totalImpulseNs: number,
  avgThrustN: number,
  burnTimeS: number,
  propMassG: number,
  totalMassG: number,
  /** As sold: seconds, `P` for plugged, or `S`, `M` and `L`. */
  delays: v.array(text),
  availability: v.picklist(['regular', 'discontinued']),
  isHybrid: flag,
  curve: v.array(thrustPoint),
});
export type Motor = Of<typeof motor>;

const part = v.object({
  id: text,
  category: v.picklist(PART_CATEGORIES),
  name: text,
  quantity: number,
  minQuantity: number,
  notes: text,
});
export type Part = Of<typeof part>;

const pixelSize = v.object({ width: number, height: number });
export type PixelSize = Of<typeof pixelSize>;

const logEntry = v.object({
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
const draft = v.object({ id: text, isNew: flag, text, stage, at: wallTime });
export type Draft = Of<typeof draft>;

const step = v.object({ id: text, text, group: v.picklist(STEP_GROUPS), required: flag, order: number });
export type ChecklistStep = Of<typeof step>;

const template = v.object({ id: text, name: text, steps: v.array(step) });
export type ChecklistTemplate = Of<typeof template>;

const run = v.object({
  id: text,
  templateId: text,
  rocketId: text,
  /** The template's name and steps as they were at the start. */
  name: text,
  steps: v.array(step),
  ticked: v.array(text),
  state: v.picklist(['in_progress', 'complete', 'abandoned']),
  /** The rocket at the first tick. Release 1.0 did not note it. */
  ranWith: maybe(v.object({ motor: maybe(text), fingerprint: number })),
  startedAt: instant,
  finishedAt: maybe(instant),
});
export type ChecklistRun = Of<typeof run>;

/** The flying field. A null temperature is a standard day. */
const site = v.object({ elevationM: number, temperatureC: maybe(number) });
export type Site = Of<typeof site>;

const settings = v.object({
  site,
  units: v.picklist(['metric', 'imperial']),
  remindersOn: flag,
  /** HH:mm */
  reminderTime: text,
});
export type Settings = Of<typeof settings>;
export type UnitSystem = Settings['units'];

const reminderHistory = v.object({
  /** When the first of the scheduled reminders is due. */
  nextAt: maybe(wallTime),
  /** The last day (yyyy-MM-dd) on which one was shown. */
  lastDay: maybe(text),
});
export type ReminderHistory = Of<typeof reminderHistory>;

/** Unfinished business that must outlive the app being closed. */
const housekeeping = v.object({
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

/** All that is stored. Results are never among it: selectors derive them. Lists are by rocket. */
export const RECORDS = v.strictObject({
  rockets: v.record(text, rocket),
  components: v.record(text, v.array(component)),
  weighIns: v.record(text, v.array(weighIn)),
  log: v.record(text, v.array(logEntry)),
  drafts: v.record(text, v.array(draft)),
  motors: v.record(text, motor),
  parts: v.record(text, part),
  templates: v.record(text, template),
  runs: v.record(text, run),
  settings,
  housekeeping,
});
export type Records = Of<typeof RECORDS>;
