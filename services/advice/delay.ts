import { GRAVITY, type FlightSummary } from '../flight';
import type { Loadout } from '../loadout';
import type { Motor } from '../records';

export const MAX_DELAY_ERROR_S = 2;
/** Lower than this, a parachute has no room to open. */
export const MIN_EJECTION_M = 10;
/** A delay may burn this much longer than its label says. */
export const DELAY_SPREAD_S = 1;

export interface TimedDelay {
  /** As it is listed. */
  delay: string;
  delayS: number;
  /** Negative before apogee. */
  lateS: number;
  /** The lowest that it opens, if it burns as labelled or runs long. In free fall from apogee, which errs low. */
  lowestM: number;
}

export type Ejection = {
  /** Each delay that the motor is sold with, timed against this flight. */
  sold: TimedDelay[];
  /** The one in use, as it is listed. Null where the motor lists none, or none is chosen and none is best. */
  delay: string | null;
} & (
  | { kind: 'timed'; chosen: TimedDelay }
  /** `untimed` is a delay that is lettered or not listed; `unknown` is one with no coast to time it against. */
  | { kind: 'none' | 'untimed' | 'unknown' }
);

// "L1350-P", "K1050W-PS", and the glider reloads "E7RC" and "E7-RCT".
const PLUGGED_NAME = /-PS?$|RC$|-RC/i;

/** The source lists no delays for some plugged motors, so their names count too. A custom motor's does not. */
export const hasNoEjectionCharge = ({ source, designation, delays, isHybrid }: Motor): boolean =>
  (source === 'bundled' && (isHybrid || PLUGGED_NAME.test(designation))) ||
  (delays.length > 0 && delays.every((delay) => delay === 'P'));

export const isSoldWith = (motor: Motor, delay: string): boolean =>
  hasNoEjectionCharge(motor) ? delay === 'P' : motor.delays.includes(delay);

const delaysInSeconds = ({ delays }: Motor): string[] => delays.filter((delay) => Number(delay) >= 0);

// Only delays that are drilled to length are sold this long.
const ADJUSTABLE_FROM_S = 10;

/** The longest that its delay may be as sold, if the flier has to shorten it; otherwise null. */
export function adjustableFromS(motor: Motor): number | null {
  const named = /-(\d+)A\b/i.exec(motor.designation)?.[1];
  const longestS = Math.max(Number(named ?? 0), ...delaysInSeconds(motor).map(Number));
  return named || motor.isReload || longestS >= ADJUSTABLE_FROM_S ? longestS : null;
}

export const opensSafely = ({ lateS, lowestM }: TimedDelay): boolean =>
  Math.abs(lateS) <= MAX_DELAY_ERROR_S && lowestM >= MIN_EJECTION_M;

/** Behind electronics the charge is a backup, which should not fire first. */
const backsUp = ({ lateS }: TimedDelay): boolean => lateS >= 0;

/** A 0 is a booster's, and comes last. Of those that suit, the nearest wins; of two equally near, the shorter. */
const bestOf = (sold: TimedDelay[], suits: (delay: TimedDelay) => boolean): TimedDelay =>
  [...sold].sort(
    (a, b) =>
      Number(a.delayS === 0) - Number(b.delayS === 0) ||
      Number(suits(b)) - Number(suits(a)) ||
      Math.abs(a.lateS) - Math.abs(b.lateS) ||
      a.delayS - b.delayS,
  )[0];

/** A delay that the motor is not sold with, as after an edit to a custom one, gives way to the best. */
export function ejectionOf({ rocket, placed }: Loadout, flight: FlightSummary | null): Ejection {
  if (!placed) return { kind: 'unknown', sold: [], delay: null };
  const { motor } = placed;
  if (hasNoEjectionCharge(motor)) return { kind: 'none', sold: [], delay: null };
  const timed = delaysInSeconds(motor);
  const sold = timed.flatMap((delay): TimedDelay | [] => {
    if (flight?.outcome !== 'flies' || flight.coastS === null) return [];
    const lateS = Number(delay) - flight.coastS;
    const fromApogeeS = Math.max(-lateS, lateS + DELAY_SPREAD_S);
    return {
      delay,
      delayS: Number(delay),
      lateS,
      lowestM: flight.apogeeM - (GRAVITY / 2) * fromApogeeS ** 2,
    };
  });
  const asked = motor.delays.find((delay) => delay === rocket.delay) ?? null;
  if (asked === 'P' || (asked === null && rocket.electronicEjection && motor.delays.includes('P')))
    return { kind: 'none', sold, delay: 'P' };
  if (sold.length === 0) return { kind: timed.length ? 'unknown' : 'untimed', sold, delay: asked };
  const chosen =
    sold.find(({ delay }) => delay === asked) ??
    bestOf(sold, rocket.electronicEjection ? backsUp : opensSafely);
  return { kind: 'timed', sold, delay: chosen.delay, chosen };
}
