import { GRAVITY, type FlightInput } from './flight';
import { placeMotor, type PlacedMotor } from './motors/placement';
import type { Motor, PointMass, Rocket } from './records';
import { combinedMass, stabilityOf, widestDiameter, type StabilityResult } from './stability';

/** A rocket as it would stand on the pad. Every screen, the ranking and the flight card start from this. */
export interface Loadout {
  rocket: Rocket;
  /** The components together, without the motor. */
  dry: PointMass | null;
  placed: PlacedMotor | null;
  /** Components and motor. Null without components: a motor alone is not a rocket. */
  total: PointMass | null;
  stability: StabilityResult | null;
  liftoffMassG: number | null;
}

export function loadoutOf(rocket: Rocket, components: readonly PointMass[], motor: Motor | null): Loadout {
  const dry = combinedMass(components);
  const placed = motor && placeMotor(rocket, motor);
  const total = dry && placed ? combinedMass([dry, placed]) : dry;
  return {
    rocket,
    dry,
    placed,
    total,
    stability: total && stabilityOf(rocket, [total]),
    liftoffMassG: placed && (rocket.liftoffMassOverrideG ?? total?.massG ?? null),
  };
}

export function flightInputOf({ rocket, placed, liftoffMassG }: Loadout): FlightInput | null {
  if (!placed || liftoffMassG === null) return null;
  return {
    curve: placed.motor.curve,
    propMassG: placed.motor.propMassG,
    liftoffMassG,
    diameterMm: widestDiameter(rocket),
    cd: rocket.cd,
    railLengthM: rocket.railLength / 1000,
  };
}

/** Average thrust over liftoff weight. */
export function thrustToWeight({ placed, liftoffMassG }: Loadout): number | null {
  if (!placed || liftoffMassG === null) return null;
  return placed.motor.avgThrustN / ((liftoffMassG / 1000) * GRAVITY);
}
