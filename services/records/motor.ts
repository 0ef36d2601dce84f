import * as v from 'valibot';
import { flag, number, text, type Of } from './fields';

// prettier-ignore
export const IMPULSE_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J', 'K', 'L', 'M', 'N', 'O'] as const;
export type ImpulseClass = (typeof IMPULSE_CLASSES)[number];

/** Seconds and newtons. */
export const thrustPoint = v.object({ t: number, n: number });
export type ThrustPoint = Of<typeof thrustPoint>;

export const motor = v.object({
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
  isReload: flag,
  /** Its propellant throws sparks, which makes it high power at any size. */
  isSparky: flag,
  /** The case that a bundled reload goes in, such as `Pro38-3G`. */
  caseName: v.optional(text),
  curve: v.array(thrustPoint),
});
export type Motor = Of<typeof motor>;
