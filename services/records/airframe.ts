import * as v from 'valibot';
import { flag, maybe, number, type Of } from './fields';

export const NOSE_TYPES = ['conical', 'ogive', 'parabolic', 'elliptical', 'vonKarman'] as const;
export type NoseType = (typeof NOSE_TYPES)[number];

export const FIN_EDGES = ['square', 'rounded'] as const;
export type FinEdge = (typeof FIN_EDGES)[number];

export const FINISHES = ['bare', 'painted', 'polished'] as const;
export type Finish = (typeof FINISHES)[number];

const transition = v.object({
  foreD: number,
  aftD: number,
  length: number,
  position: number,
  curved: v.optional(flag),
});
export type Transition = Of<typeof transition>;

/** From the front of the fin's root: x runs aft, and y outward. */
const corner = v.object({ x: number, y: number });
export type Corner = Of<typeof corner>;

const finSet = v.object({
  finCount: number,
  finRoot: number,
  finTip: number,
  finSpan: number,
  finSweep: number,
  /** With null, the root ends where the last straight tube does. */
  finPosition: maybe(number),
  /** With none, it is a trapezoid. An ellipse uses only the root and the span, and corners none of the four. */
  finOutline: v.nullish(v.union([v.literal('ellipse'), v.array(corner)])),
  /** With none, it is the usual one for the body's diameter. */
  finThicknessMm: v.nullish(number),
  finEdge: v.optional(v.picklist(FIN_EDGES)),
});
export type FinSet = Of<typeof finSet>;

/** The first fin set and the first transition stand in the record itself. The order of entry means nothing. */
export const airframe = v.object({
  noseType: v.picklist(NOSE_TYPES),
  noseLength: number,
  bodyDiameter: number,
  bodyLength: number,
  ...finSet.entries,
  moreFins: v.optional(v.array(finSet)),
  transition: maybe(transition),
  moreTransitions: v.optional(v.array(transition)),
});
export type Airframe = Of<typeof airframe>;
