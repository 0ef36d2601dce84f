import * as v from 'valibot';
import { maybe, number, type Of } from './fields';

export const NOSE_TYPES = ['conical', 'ogive', 'parabolic', 'elliptical'] as const;
export type NoseType = (typeof NOSE_TYPES)[number];

export const FIN_EDGES = ['square', 'rounded'] as const;
export const FINISHES = ['bare', 'painted', 'polished'] as const;
export type Finish = (typeof FINISHES)[number];

export const transition = v.object({ foreD: number, aftD: number, length: number, position: number });
export type Transition = Of<typeof transition>;

export const airframe = v.object({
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
