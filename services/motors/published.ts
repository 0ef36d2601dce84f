// A bundled curve may have been scaled to its certified impulse. Other simulators, and older releases, fly it as published.
import scaleData from '../../assets/motors-scaled.json';
import type { Motor, ThrustPoint } from '../records';

const SCALES: Record<string, number | undefined> = scaleData;

/** Rounded past any figure that a source gives, so that scaling and scaling back returns the very same curve. */
export const scaledCurve = (curve: readonly ThrustPoint[], factor: number): ThrustPoint[] =>
  curve.map(({ t, n }) => ({ t, n: Number((n * factor).toPrecision(13)) }));

export function publishedCurveOf({ id, curve }: Motor): ThrustPoint[] {
  const factor = SCALES[id];
  return factor ? scaledCurve(curve, 1 / factor) : curve;
}
