// Vertical flight in still air from sea level, at constant Cd, by explicit Euler steps.
// docs/method.md gives the reason for each detail of a step.
import { MAX_FLIGHT_S } from '../limits';
import type { ThrustPoint } from '../records';
import { airDensity, speedOfSound } from './atmosphere';
import { burnDuration, impulseMeter } from './thrust';

export const GRAVITY = 9.80665;
const STEPS_PER_S = 100;
const DT = 1 / STEPS_PER_S;

export interface FlightInput {
  curve: readonly ThrustPoint[];
  propMassG: number;
  liftoffMassG: number;
  diameterMm: number;
  cd: number;
  railLengthM: number;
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
  burnoutVelMs: number;
}

export interface FailedFlight {
  outcome: 'no-liftoff' | 'stalls-on-rail' | 'timed-out';
}

export type FlightSummary = Ascent | FailedFlight;

/** Flies to apogee, adding a sample a step to `series` if there is one. */
export function integrateFlight(input: FlightInput, series?: FlightSample[]): FlightSummary {
  const { curve, railLengthM } = input;
  const burnoutS = burnDuration(curve);
  const impulseBy = impulseMeter(curve);
  const liftoffKg = input.liftoffMassG / 1000;
  const propellantKg = input.propMassG / 1000;
  const halfCdArea = 0.5 * input.cd * Math.PI * (input.diameterMm / 2000) ** 2;

  let altitude = 0;
  let velocity = 0;
  let delivered = 0;
  let perKg = 0;
  let railExitMs = -1;
  let apogeeM = 0;
  let timeToApogeeS = 0;
  let maxVelMs = 0;
  let altitudeAtMaxVel = 0;
  let burnoutAltitudeM = 0;
  let burnoutVelMs = 0;
  series?.push({ t: 0, altitudeM: 0, velMs: 0 });

  for (let step = 0; step < MAX_FLIGHT_S * STEPS_PER_S; step++) {
    const start = step * DT;
    const end = (step + 1) * DT;
    const burning = start < burnoutS;

    let thrustGain = 0;
    if (burning) {
      const impulse = impulseBy(end);
      perKg = 1 / (liftoffKg - (propellantKg * start) / burnoutS);
      thrustGain = (impulse - delivered) * perKg;
      delivered = impulse;
    }
    // Drag can stop the rocket within a step, but not turn it round.
    const speed = velocity < 0 ? -velocity : velocity;
    const dragShare = halfCdArea * DT * perKg * speed * airDensity(altitude);
    let gain = thrustGain - GRAVITY * DT - (dragShare < 1 ? dragShare * velocity : velocity);
    let climb = (velocity + gain / 2) * DT;

    const grounded = altitude + climb <= 0;
    if (grounded) {
      gain = -velocity;
      climb = -altitude;
    }

    const nextVelocity = velocity + gain;
    const turnsOver = velocity > 0 && nextVelocity <= 0;
    const shareRising = turnsOver ? velocity / -gain : 1;
    const top = altitude + (turnsOver ? (velocity * shareRising * DT) / 2 : climb);
    if (top > apogeeM) {
      apogeeM = top;
      timeToApogeeS = start + shareRising * DT;
      if (railExitMs < 0 && top >= railLengthM) {
        railExitMs = Math.sqrt(Math.max(0, velocity ** 2 + ((2 * gain) / DT) * (railLengthM - altitude)));
      }
    }
    if (burning && end >= burnoutS) {
      const shareBurning = (burnoutS - start) / DT;
      burnoutAltitudeM = altitude + shareBurning * climb;
      burnoutVelMs = velocity + shareBurning * gain;
      perKg = 1 / (liftoffKg - propellantKg);
    }

    altitude += climb;
    velocity = nextVelocity;
    if (velocity > maxVelMs) {
      maxVelMs = velocity;
      altitudeAtMaxVel = altitude;
    }
    series?.push({ t: end, altitudeM: altitude, velMs: velocity });

    if (velocity <= 0 && (end >= burnoutS || (grounded && railExitMs >= 0))) {
      if (railExitMs < 0) return { outcome: apogeeM > 0 ? 'stalls-on-rail' : 'no-liftoff' };
      const machAtMaxVel = maxVelMs / speedOfSound(altitudeAtMaxVel);
      return {
        outcome: 'flies',
        apogeeM,
        maxVelMs,
        machAtMaxVel,
        timeToApogeeS,
        railExitMs,
        burnoutS,
        burnoutAltitudeM,
        burnoutVelMs,
      };
    }
  }
  return { outcome: 'timed-out' };
}
