import { GRAVITY, type FlightSummary } from '../flight';
import type { Loadout } from '../loadout';
import type { Motor } from '../records';

export const MAX_DELAY_ERROR_S = 2;
/** Lower than this, a parachute has no room to open. */
export const MIN_EJECTION_M = 10;

export interface TimedDelay {
  /** As it is listed. */
  delay: string;
  delayS: number;
  /** Negative before apogee. */
  lateS: number;
  /** In free fall from apogee, which errs low. */
  altitudeM: number;
}

export type Ejection =
  | { kind: 'timed'; sold: TimedDelay[]; best: TimedDelay; chosen: TimedDelay }
  /** `untimed` is a delay that is lettered or not listed; `unknown` is one with no coast to time it against. */
  | { kind: 'none' | 'untimed' | 'unknown'; sold: TimedDelay[] };

// "L1350-P", "K1050W-PS", and the glider reloads "E7RC" and "E7-RCT".
const PLUGGED_NAME = /-PS?$|RC$|-RC/i;

export const hasNoEjectionCharge = ({ designation, delays, isHybrid }: Motor): boolean =>
  isHybrid || PLUGGED_NAME.test(designation) || (delays.length > 0 && delays.every((delay) => delay === 'P'));

/** A 0 is a booster's. Then the nearest that opens high enough; of two equally near, the earlier. */
const bestFirst = (a: TimedDelay, b: TimedDelay): number =>
  Number(a.delayS === 0) - Number(b.delayS === 0) ||
  Number(!isGood(a)) - Number(!isGood(b)) ||
  Math.abs(a.lateS) - Math.abs(b.lateS) ||
  a.delayS - b.delayS;

const isGood = ({ lateS, altitudeM }: TimedDelay): boolean =>
  Math.abs(lateS) <= MAX_DELAY_ERROR_S && altitudeM >= MIN_EJECTION_M;

/** A delay that the motor is not sold with, as after an edit to a custom one, gives way to the best. */
export function ejectionOf({ rocket, placed }: Loadout, flight: FlightSummary | null): Ejection {
  if (!placed) return { kind: 'unknown', sold: [] };
  if (hasNoEjectionCharge(placed.motor)) return { kind: 'none', sold: [] };
  const { delays } = placed.motor;
  const timed = delays.filter((delay) => Number(delay) >= 0);
  const sold = timed.flatMap((delay): TimedDelay | [] => {
    if (flight?.outcome !== 'flies' || flight.coastS === null) return [];
    const lateS = Number(delay) - flight.coastS;
    return { delay, delayS: Number(delay), lateS, altitudeM: flight.apogeeM - (GRAVITY / 2) * lateS ** 2 };
  });
  if (rocket.delay === 'P' && delays.includes('P')) return { kind: 'none', sold };
  if (sold.length === 0) return { kind: timed.length ? 'unknown' : 'untimed', sold };
  const [best] = [...sold].sort(bestFirst);
  return { kind: 'timed', sold, best, chosen: sold.find(({ delay }) => delay === rocket.delay) ?? best };
}
