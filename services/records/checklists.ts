import * as v from 'valibot';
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

export const run = v.object({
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
