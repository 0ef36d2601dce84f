import leftOutData from '../../assets/motors-left-out.json';
import motorData from '../../assets/motors.json';
import type { Motor } from '../records';

export const bundledMotors = (): readonly Motor[] => motorData as Motor[];

/** Listed by the source, but not fit to fly. */
export interface LeftOutMotor extends Pick<
  Motor,
  'manufacturer' | 'designation' | 'commonName' | 'diameterMm'
> {
  flaw: 'no-mass' | 'no-curve' | 'contradictory';
}

export const leftOutMotors = (): readonly LeftOutMotor[] => leftOutData as LeftOutMotor[];

let motorsById: Map<string, Motor> | undefined;

export function bundledMotor(id: string): Motor | undefined {
  motorsById ??= new Map(bundledMotors().map((motor) => [motor.id, motor]));
  return motorsById.get(id);
}
