import type { ThrustPoint } from '../records';

export const burnDuration = (curve: readonly ThrustPoint[]): number => curve.at(-1)?.t ?? 0;

/**
 * Gives the impulse (N·s) delivered by a time, for times that never go back.
 * A curve that starts after 0 s rises to its first point from nothing, as in RASP files.
 */
export function impulseMeter(curve: readonly ThrustPoint[]): (timeS: number) => number {
  let next = 0;
  let fromT = 0;
  let fromN = 0;
  let impulse = 0;
  return (timeS) => {
    for (; next < curve.length && curve[next].t <= timeS; next++) {
      const { t, n } = curve[next];
      impulse += ((fromN + n) / 2) * (t - fromT);
      fromT = t;
      fromN = n;
    }
    if (next === curve.length) return impulse;
    const elapsed = timeS - fromT;
    const slope = (curve[next].n - fromN) / (curve[next].t - fromT);
    return impulse + (fromN + (slope * elapsed) / 2) * elapsed;
  };
}

export const curveImpulse = (curve: readonly ThrustPoint[]): number => impulseMeter(curve)(Infinity);
