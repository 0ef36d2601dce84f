import * as v from 'valibot';
import { airframe } from './airframe';
import { flag, instant, maybe, number, text, type Of } from './fields';

export const STEP_GROUPS = ['igniter', 'recovery', 'range', 'other'] as const;
export type StepGroup = (typeof STEP_GROUPS)[number];

export const step = v.object({
  id: text,
  text,
  group: v.picklist(STEP_GROUPS),
  required: flag,
  order: number,
});
export type ChecklistStep = Of<typeof step>;

export const template = v.object({ id: text, name: text, steps: v.array(step) });
export type ChecklistTemplate = Of<typeof template>;

/** What a run vouches for. The rail and the field are not the rocket. */
const rocketFacts = v.object({
  shape: airframe,
  /** With the motor. */
  total: maybe(v.object({ massG: number, cgPositionMm: number })),
  liftoffMassG: maybe(number),
  /** A custom motor can be edited, so its id is not enough. */
  motor: maybe(v.object({ id: text, impulseNs: number, avgThrustN: number })),
  /** The one in use, whether it was chosen or is simply the best. */
  delay: maybe(text),
  electronicEjection: flag,
});
export type RocketFacts = Of<typeof rocketFacts>;

const ranWith = v.object({
  /** Its name, for the flight card. */
  motor: maybe(text),
  /** Null for a run of release 1.1 whose rocket had changed before the upgrade. */
  facts: maybe(rocketFacts),
});
export type RanWith = Of<typeof ranWith>;

export const run = v.object({
  id: text,
  templateId: text,
  rocketId: text,
  /** The template's name and steps as they were at the start. */
  name: text,
  steps: v.array(step),
  ticked: v.array(text),
  state: v.picklist(['in_progress', 'complete', 'abandoned']),
  /** The rocket that the ticks were last checked against. Release 1.0 did not note it. */
  ranWith: maybe(ranWith),
  startedAt: instant,
  finishedAt: maybe(instant),
});
export type ChecklistRun = Of<typeof run>;
