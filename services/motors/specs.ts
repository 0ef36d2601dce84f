import { curveImpulse } from '../flight';
import { IMPULSE_CLASSES, type ImpulseClass, type Motor } from '../records';

const CLASS_A_TOP_NS = 2.5;
const IMPULSE_TOLERANCE = 0.05;

export const classTopNs = (impulseClass: ImpulseClass): number =>
  CLASS_A_TOP_NS * 2 ** IMPULSE_CLASSES.indexOf(impulseClass);

/** Fractions of an A are listed under A. Above O there is no class. */
export const impulseClassOf = (impulseNs: number): ImpulseClass | undefined =>
  IMPULSE_CLASSES.find((impulseClass) => impulseNs <= classTopNs(impulseClass));

/** The curve's impulse, if it is more than 5 % off the stated one. */
export function conflictingImpulse(motor: Pick<Motor, 'curve' | 'totalImpulseNs'>): number | null {
  const impulse = curveImpulse(motor.curve);
  return Math.abs(impulse / motor.totalImpulseNs - 1) > IMPULSE_TOLERANCE + 1e-9 ? impulse : null;
}

export const motorTitle = (motor: Pick<Motor, 'manufacturer' | 'designation'>): string =>
  `${motor.manufacturer} ${motor.designation}`.trim();

export const diametersOf = (motors: readonly Motor[]): number[] =>
  [...new Set(motors.map((motor) => motor.diameterMm))].sort((a, b) => a - b);
