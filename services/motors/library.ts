import motorData from '../../assets/motors.json';
import type { Motor } from '../records';

export const bundledMotors = (): readonly Motor[] => motorData as Motor[];

let motorsById: Map<string, Motor> | undefined;

export function bundledMotor(id: string): Motor | undefined {
  motorsById ??= new Map(bundledMotors().map((motor) => [motor.id, motor]));
  return motorsById.get(id);
}
