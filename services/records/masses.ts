import * as v from 'valibot';
import { flag, instant, maybe, number, text, wallTime, type Of } from './fields';
import { airframe } from './airframe';

export const pointMass = v.object({ massG: number, cgPositionMm: number });
export type PointMass = Of<typeof pointMass>;

/** The finished rocket on the scale and on a knife's edge, without its motor. */
export const wholeWeighIn = v.object({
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

export const component = v.object({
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

export const weighIn = v.object({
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
