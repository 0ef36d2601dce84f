import { TOLERANCE_MM } from '../limits';
import type { Motor, PointMass, Rocket } from '../records';
import { diameterAt, narrowestAlong, type Geometry } from '../airframe';

export interface PlacedMotor extends PointMass {
  motor: Motor;
  misfit: Misfit | null;
}

export type Misfit =
  | { cause: 'too-wide'; airframeMm: number }
  | { cause: 'too-long' | 'outside' }
  | { cause: 'wider-than-mount' | 'longer-than-mount'; mountMm: number };

/** A mount can be changed or mistyped; a motor that the airframe cannot hold is never chosen. */
export const fitsAirframe = (misfit: Misfit | null | undefined): boolean => !misfit || 'mountMm' in misfit;

/** Makers list the same 3-inch case as 75 mm or 76 mm. */
export const isSameSize = (aMm: number, bMm: number): boolean =>
  Math.abs(aMm - bMm) <= Math.max(0.5, aMm / 70);

export const flushPosition = ({ lengthMm }: Geometry, motor: Motor): number => lengthMm - motor.lengthMm / 2;

export function misfitAt({ lengthMm, segments }: Geometry, motor: Motor, positionMm: number): Misfit | null {
  const frontMm = positionMm - motor.lengthMm / 2;
  if (frontMm >= lengthMm) return { cause: 'outside' };
  const airframeMm = narrowestAlong(segments, {
    fromMm: Math.max(frontMm, segments[0].toMm),
    toMm: frontMm + motor.lengthMm,
  });
  if (motor.diameterMm > airframeMm + TOLERANCE_MM) return { cause: 'too-wide', airframeMm };
  return motor.diameterMm > diameterAt(segments, frontMm) + TOLERANCE_MM ? { cause: 'too-long' } : null;
}

/** The two lengths of case that kits of up to 24 mm are built around. */
export const SHORT_CASE_MM = 70;
export const LONG_CASE_MM = 95;
const LONGEST_NOZZLE_MM = 18;

/** Composite motors for kits are listed with their nozzle, which stands out of the mount. */
function lengthInMountMm({ diameterMm, lengthMm, isReload }: Motor): number {
  if (isReload || diameterMm > 24) return lengthMm;
  const caseMm = lengthMm >= LONG_CASE_MM ? LONG_CASE_MM : Math.min(lengthMm, SHORT_CASE_MM);
  return lengthMm - caseMm <= LONGEST_NOZZLE_MM ? caseMm : lengthMm;
}

function misfitInMount({ mountDiameterMm, mountLengthMm }: Rocket, motor: Motor): Misfit | null {
  const { diameterMm } = motor;
  if (mountDiameterMm !== null && diameterMm > mountDiameterMm && !isSameSize(mountDiameterMm, diameterMm))
    return { cause: 'wider-than-mount', mountMm: mountDiameterMm };
  // Motor lengths are listed to the millimetre: a 2¾ in mount takes a "70 mm" motor.
  return mountLengthMm !== null && lengthInMountMm(motor) > mountLengthMm + 0.5
    ? { cause: 'longer-than-mount', mountMm: mountLengthMm }
    : null;
}

export function placeMotor(rocket: Rocket, motor: Motor, geometry: Geometry): PlacedMotor {
  const cgPositionMm = rocket.motorPosition ?? flushPosition(geometry, motor);
  return {
    motor,
    massG: motor.totalMassG,
    cgPositionMm,
    misfit: misfitAt(geometry, motor, cgPositionMm) ?? misfitInMount(rocket, motor),
  };
}

/** Another motor sits with its nozzle where the last one's was, even if the mount stood empty in between. */
export function motorChoice(
  { motorPosition, selectedMotorId }: Rocket,
  previous: Motor | null,
  next: Motor | null,
): Pick<Rocket, 'selectedMotorId' | 'motorPosition'> {
  const shiftMm = ((previous?.lengthMm ?? 0) - (next?.lengthMm ?? 0)) / 2;
  // A motor that damaged storage has lost leaves no length to find its nozzle by.
  const isPlaceLost = selectedMotorId !== null && !previous;
  return {
    selectedMotorId: next?.id ?? null,
    motorPosition: motorPosition === null || isPlaceLost ? null : motorPosition + shiftMm,
  };
}
