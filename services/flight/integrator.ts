// Vertical flight in still air, by explicit Euler steps. docs/method.md gives the reason for each detail of a step.
import { MAX_FLIGHT_S } from '../limits';
import type { Site, ThrustPoint } from '../records';
import { airAt } from './atmosphere';
import type { Drag } from './drag';
import { cdTableOf } from './drag-table';
import { burnDuration, impulseMeter } from './thrust';

/** m/s² */
export const GRAVITY = 9.80665;
const STEPS_PER_S = 100;
const STEP_S = 1 / STEPS_PER_S;
const MAX_STEPS = MAX_FLIGHT_S * STEPS_PER_S;
// Cd changes slowly, so it is looked up only this often.
const STEPS_PER_CD = 8;

export interface FlightInput {
  curve: readonly ThrustPoint[];
  propMassG: number;
  liftoffMassG: number;
  diameterMm: number;
  cd: number | Drag;
  /** How far the rocket is guided: the rail's length less the height of its guide. */
  railLengthM: number;
  /** Left out, it is sea level on a standard day. */
  site?: Site;
}

export interface FlightSample {
  t: number;
  altitudeM: number;
  velMs: number;
}

export interface Ascent {
  outcome: 'flies';
  apogeeM: number;
  maxVelMs: number;
  machAtMaxVel: number;
  timeToApogeeS: number;
  railExitMs: number;
  burnoutS: number;
  burnoutAltitudeM: number;
  /** 0 if the rocket is already falling. */
  burnoutVelMs: number;
  /** From burnout to apogee. Null if apogee comes first, so that the rocket falls under power. */
  coastS: number | null;
}

export interface FailedFlight {
  outcome: 'no-liftoff' | 'stalls-on-rail' | 'timed-out';
}

export type FlightSummary = Ascent | FailedFlight;

/** How far the rocket has got. The motor may burn out in any of them. */
type Phase = 'on-pad' | 'on-rail' | 'in-free-flight';

/** Flies to apogee, adding a sample a step to `series` if there is one. */
export function integrateFlight(input: FlightInput, series?: FlightSample[]): FlightSummary {
  const { curve, railLengthM } = input;
  const air = airAt(input.site);
  const { densityAt } = air;
  const cdAt = cdTableOf(input.cd, air);
  const burnoutS = burnDuration(curve);
  const impulseBy = impulseMeter(curve);
  const liftoffKg = input.liftoffMassG / 1000;
  const propellantKg = input.propMassG / 1000;
  const halfAreaM2 = 0.5 * Math.PI * (input.diameterMm / 2000) ** 2;

  let phase: Phase = 'on-pad';
  let altitudeM = 0;
  let velMs = 0;
  let deliveredNs = 0;
  let perKg = 0;
  let cd = 0;
  let railExitMs = 0;
  let apogeeM = 0;
  let timeToApogeeS = 0;
  let maxVelMs = 0;
  let altitudeAtMaxVelM = 0;
  let burnoutAltitudeM = 0;
  let burnoutVelMs = 0;
  series?.push({ t: 0, altitudeM, velMs });

  for (let step = 0; step < MAX_STEPS; step++) {
    const startS = step * STEP_S;
    const endS = (step + 1) * STEP_S;
    const isPowered = startS < burnoutS;

    let thrustGainMs = 0;
    if (isPowered) {
      const impulseNs = impulseBy(endS);
      perKg = 1 / (liftoffKg - (propellantKg * startS) / burnoutS);
      thrustGainMs = (impulseNs - deliveredNs) * perKg;
      deliveredNs = impulseNs;
    }
    // Drag can stop the rocket within a step, but not turn it round.
    const speedMs = velMs < 0 ? -velMs : velMs;
    if (step % STEPS_PER_CD === 0) cd = cdAt(speedMs, altitudeM);
    const dragShare = halfAreaM2 * STEP_S * perKg * speedMs * densityAt(altitudeM) * cd;
    let gainMs = thrustGainMs - GRAVITY * STEP_S - (dragShare < 1 ? dragShare * velMs : velMs);
    let climbM = (velMs + gainMs / 2) * STEP_S;

    const isGrounded = altitudeM + climbM <= 0;
    if (isGrounded) {
      gainMs = -velMs;
      climbM = -altitudeM;
    }

    const turnsOver = velMs > 0 && velMs + gainMs <= 0;
    const shareRising = turnsOver ? velMs / -gainMs : 1;
    const topM = altitudeM + (turnsOver ? (velMs * shareRising * STEP_S) / 2 : climbM);
    if (topM > apogeeM) {
      if (apogeeM < railLengthM) {
        phase = topM < railLengthM ? 'on-rail' : 'in-free-flight';
        railExitMs = Math.sqrt(Math.max(0, velMs ** 2 + ((2 * gainMs) / STEP_S) * (railLengthM - altitudeM)));
      }
      apogeeM = topM;
      timeToApogeeS = startS + shareRising * STEP_S;
    }
    if (isPowered && endS >= burnoutS) {
      const shareBurning = (burnoutS - startS) / STEP_S;
      burnoutAltitudeM = altitudeM + shareBurning * climbM;
      burnoutVelMs = Math.max(0, velMs + shareBurning * gainMs);
      perKg = 1 / (liftoffKg - propellantKg);
    }

    altitudeM += climbM;
    velMs += gainMs;
    if (velMs > maxVelMs) {
      maxVelMs = velMs;
      altitudeAtMaxVelM = altitudeM;
    }
    series?.push({ t: endS, altitudeM, velMs });

    if (velMs <= 0 && (endS >= burnoutS || (isGrounded && phase === 'in-free-flight'))) {
      if (phase !== 'in-free-flight')
        return { outcome: phase === 'on-rail' ? 'stalls-on-rail' : 'no-liftoff' };
      return {
        outcome: 'flies',
        apogeeM,
        maxVelMs,
        machAtMaxVel: maxVelMs / air.soundMsAt(altitudeAtMaxVelM),
        timeToApogeeS,
        railExitMs,
        burnoutS,
        burnoutAltitudeM,
        burnoutVelMs,
        coastS: timeToApogeeS < burnoutS ? null : timeToApogeeS - burnoutS,
      };
    }
  }
  return { outcome: 'timed-out' };
}
