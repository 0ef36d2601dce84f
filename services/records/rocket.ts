import * as v from 'valibot';
import { flag, instant, maybe, number, text, type Of } from './fields';
import { airframe, FINISHES } from './airframe';
import { dragFrom, stage } from './log';
import { IMPULSE_CLASSES } from './motor';

export const rocket = v.object({
  id: text,
  name: text,
  ...airframe.entries,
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
  dragFrom,
  /** The fixed one. A Cd that is matched to flights is never stored. */
  cd: number,
  targetApogeeM: maybe(number),
  railLength: number,
  /** How far the lug, or the upper button, is above the tail. Null until it is typed. */
  guideHeightMm: maybe(number),
  coverEntryId: maybe(text),
  lastStage: stage,
  lastExportAt: maybe(instant),
  createdAt: instant,
  updatedAt: instant,
});
export type Rocket = Of<typeof rocket>;
