import * as v from 'valibot';
import {
  IMPULSE_CLASSES,
  NOSE_TYPES,
  PART_CATEGORIES,
  RUN_STATES,
  STAGES,
  STEP_GROUPS,
} from '@/services/records';
import type { Records } from '../records';

export const FORMAT_VERSION = 1;

// These check shapes, not the forms' limits, so that a tightened limit never locks anyone out.
// valibot is used because yup is too slow over thousands of records at start-up.
const text = v.string();
const number = v.number();
const maybeText = v.nullable(text);
const maybeNumber = v.nullable(number);
const time = v.pipe(text, v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d/));
const maybeTime = v.nullable(time);
const stage = v.nullable(v.picklist(STAGES));
const table = <T extends v.GenericSchema>(row: T): v.RecordSchema<typeof text, T, undefined> =>
  v.record(text, row);

const rocket = v.object({
  id: text,
  name: text,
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
  transition: v.nullable(v.object({ foreD: number, aftD: number, length: number, position: number })),
  selectedMotorId: maybeText,
  motorPosition: maybeNumber,
  mountDiameterMm: maybeNumber,
  cd: number,
  railLength: number,
  liftoffMassOverrideG: maybeNumber,
  coverEntryId: maybeText,
  lastStage: stage,
  lastExportAt: maybeTime,
  createdAt: time,
  updatedAt: time,
});

const component = v.object({
  id: text,
  rocketId: text,
  name: text,
  massG: number,
  cgPositionMm: number,
  partId: maybeText,
  updatedAt: time,
});

const weighIn = v.object({ id: text, componentId: text, massG: number, previousMassG: number, at: time });

const logEntry = v.object({
  id: text,
  rocketId: text,
  kind: v.picklist(['note', 'photo']),
  text: maybeText,
  photoUri: maybeText,
  photoSize: v.nullable(v.object({ width: number, height: number })),
  stage,
  at: time,
});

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
  delays: v.array(text),
  availability: v.picklist(['regular', 'discontinued']),
  curve: v.array(v.object({ t: number, n: number })),
});

const part = v.object({
  id: text,
  category: v.picklist(PART_CATEGORIES),
  name: text,
  quantity: number,
  minQuantity: number,
  notes: text,
});

const steps = v.array(
  v.object({ id: text, text, group: v.picklist(STEP_GROUPS), required: v.boolean(), order: number }),
);

const run = v.object({
  id: text,
  templateId: text,
  rocketId: text,
  name: text,
  steps,
  ticked: v.array(text),
  state: v.picklist(RUN_STATES),
  startedAt: time,
  finishedAt: maybeTime,
});

const slices = {
  rockets: table(rocket),
  components: table(v.array(component)),
  weighIns: table(v.array(weighIn)),
  log: table(v.array(logEntry)),
  drafts: table(v.object({ text, stage, at: maybeTime })),
  motors: table(motor),
  parts: table(part),
  templates: table(v.object({ id: text, name: text, steps })),
  runs: table(run),
  settings: v.object({
    units: v.picklist(['metric', 'imperial']),
    remindersOn: v.boolean(),
    reminderTime: text,
  }),
  housekeeping: v.object({
    discardedPhotos: v.array(text),
    pickingForRocketId: maybeText,
    reminder: v.object({ nextAt: maybeTime, lastDay: maybeText }),
  }),
};

const records: v.GenericSchema<Records> = v.strictObject(slices);

export const SLICE_NAMES = Object.keys(slices);

export const isRecords = (value: unknown): value is Records => v.is(records, value);

const index = v.object({
  format: v.literal(FORMAT_VERSION),
  revision: number,
  pieces: table(
    v.object({ revision: number, chunks: v.pipe(number, v.integer(), v.minValue(1), v.maxValue(10_000)) }),
  ),
});

/** Names the pieces that make up one saved state. Writing it is what commits a save. */
export type Index = v.InferOutput<typeof index>;

export const isIndex = (value: unknown): value is Index => v.is(index, value);

export const isNewerIndex = (value: unknown): boolean =>
  v.is(v.object({ format: v.pipe(number, v.gtValue(FORMAT_VERSION)) }), value);
