// The bundled motors as formats 1 to 3 knew them.
import { bundledMotor } from '@/services/motors/library';
import { publishedCurveOf } from '@/services/motors/published';
import type { Motor } from '@/services/records';
import droppedData from './dropped-motors.json';

/** Bundled then, and left out now. */
export const DROPPED_MOTORS = droppedData as Motor[];

export function releasedMotor(id: string): Motor | undefined {
  const bundled = bundledMotor(id);
  return bundled
    ? { ...bundled, curve: publishedCurveOf(bundled) }
    : DROPPED_MOTORS.find((motor) => motor.id === id);
}
