import { TOLERANCE_MM } from '../limits';
import type { Airframe, Motor, PointMass, Rocket } from '../records';
import { diameterAt, overallLength } from '../stability';

export interface PlacedMotor extends PointMass {
  motor: Motor;
  misfit: Misfit | null;
}

export type Misfit = { cause: 'too-wide'; airframeMm: number } | { cause: 'too-long' | 'outside' };

export const flushPosition = (airframe: Airframe, motor: Motor): number =>
  overallLength(airframe) - motor.lengthMm / 2;

export function misfitAt(airframe: Airframe, motor: Motor, positionMm: number): Misfit | null {
  const frontMm = positionMm - motor.lengthMm / 2;
  if (frontMm >= overallLength(airframe)) return { cause: 'outside' };
  // The airframe is narrowest at one end of any stretch, since its outline has no waist.
  const airframeMm = Math.min(
    diameterAt(airframe, Math.max(frontMm, airframe.noseLength)),
    diameterAt(airframe, frontMm + motor.lengthMm),
  );
  if (motor.diameterMm > airframeMm + TOLERANCE_MM) return { cause: 'too-wide', airframeMm };
  return motor.diameterMm > diameterAt(airframe, frontMm) + TOLERANCE_MM ? { cause: 'too-long' } : null;
}

export function placeMotor(rocket: Rocket, motor: Motor): PlacedMotor {
  const cgPositionMm = rocket.motorPosition ?? flushPosition(rocket, motor);
  return { motor, massG: motor.totalMassG, cgPositionMm, misfit: misfitAt(rocket, motor, cgPositionMm) };
}

export type MotorChoice = Pick<Rocket, 'selectedMotorId' | 'motorPosition' | 'liftoffMassOverrideG'>;

/** Another motor sits with its nozzle where the last one's was, and voids a weighed liftoff mass. */
export function motorChoice(rocket: Rocket, previous: Motor | null, next: Motor | null): MotorChoice {
  const { motorPosition, liftoffMassOverrideG } = rocket;
  const weighsTheSame = next !== null && previous?.id === next.id && previous.totalMassG === next.totalMassG;
  return {
    selectedMotorId: next?.id ?? null,
    motorPosition:
      previous && next && motorPosition !== null
        ? motorPosition + (previous.lengthMm - next.lengthMm) / 2
        : null,
    liftoffMassOverrideG: weighsTheSame ? liftoffMassOverrideG : null,
  };
}
