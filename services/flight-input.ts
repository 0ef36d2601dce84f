// What the simulation is given for a rocket on its pad.
import { GRAVITY, type FlightInput } from './flight';
import type { Loadout } from './loadout';
import type { Rocket } from './records';

/** The rocket can turn as soon as its lug, or its upper button, has left the rail. */
export const guidedLengthMm = (
  { railLength, guideHeightMm }: Pick<Rocket, 'railLength' | 'guideHeightMm'>,
  rocketLengthMm: number,
): number => railLength - (guideHeightMm ?? Math.min(rocketLengthMm, railLength) / 4);

export function flightInputOf({
  rocket,
  site,
  geometry,
  drag,
  placed,
  liftoffMassG,
}: Loadout): FlightInput | null {
  if (!placed || liftoffMassG === null) return null;
  return {
    curve: placed.motor.curve,
    propMassG: placed.motor.propMassG,
    liftoffMassG,
    diameterMm: geometry.widestMm,
    cd: rocket.dragFrom === 'shape' ? drag : rocket.cd,
    railLengthM: rocket.railLength / 1000,
    site,
  };
}

/** Average thrust over liftoff weight. */
export function thrustToWeight({ placed, liftoffMassG }: Loadout): number | null {
  if (!placed || liftoffMassG === null) return null;
  return placed.motor.avgThrustN / ((liftoffMassG / 1000) * GRAVITY);
}
