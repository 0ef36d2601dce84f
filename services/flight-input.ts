// What the simulation is given for a rocket on its pad.
import { fixedCdOf } from './build-log/matching';
import { GRAVITY, type FlightInput } from './flight';
import type { Loadout } from './loadout';
import type { Rocket } from './records';

type Rail = Pick<Rocket, 'railLength' | 'guideHeightMm'>;

/** Until it is typed, the guide is this share of the way up the rocket, or up the rail if that is shorter. */
const GUIDE_SHARE = 1 / 4;
// A rail can be shortened to below a typed guide. The rocket then leaves it at next to no speed.
const LEAST_GUIDED_MM = 1;

export const guideHeightMmOf = ({ railLength, guideHeightMm }: Rail, rocketLengthMm: number): number =>
  guideHeightMm ?? GUIDE_SHARE * Math.min(rocketLengthMm, railLength);

/** The rocket can turn as soon as its lug, or its upper button, has left the rail. */
export const guidedLengthMm = (rail: Rail, rocketLengthMm: number): number =>
  Math.max(LEAST_GUIDED_MM, rail.railLength - guideHeightMmOf(rail, rocketLengthMm));

/** The rail that guides this rocket for `guidedMm`. */
export const railGuidingFor = (guidedMm: number, { rocket, geometry }: Loadout): number =>
  guidedMm + guideHeightMmOf({ ...rocket, railLength: guidedMm / (1 - GUIDE_SHARE) }, geometry.lengthMm);

export function flightInputOf(loadout: Loadout): FlightInput | null {
  const { rocket, site, geometry, drag, placed, liftoffMassG } = loadout;
  if (!placed || liftoffMassG === null) return null;
  return {
    curve: placed.motor.curve,
    propMassG: placed.motor.propMassG,
    liftoffMassG,
    diameterMm: geometry.widestMm,
    cd: fixedCdOf(loadout) ?? drag,
    railLengthM: guidedLengthMm(rocket, geometry.lengthMm) / 1000,
    site,
  };
}

/** Average thrust over liftoff weight. */
export function thrustToWeight({ placed, liftoffMassG }: Loadout): number | null {
  if (!placed || liftoffMassG === null) return null;
  return placed.motor.avgThrustN / ((liftoffMassG / 1000) * GRAVITY);
}
