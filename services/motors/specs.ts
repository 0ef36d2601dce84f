import { curveImpulse, GRAVITY } from '../flight';
import { IMPULSE_CLASSES, type ImpulseClass, type Motor, type ThrustPoint } from '../records';
import { certifiedAs } from './library';
import { isSameSize } from './placement';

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

// Black powder gives 30 s and more, and the best composites just under 300 s.
const SPECIFIC_IMPULSE_S = { least: 20, most: 300 };

/** Whether that much propellant can give that impulse. Masses in the wrong unit cannot. */
export function hasPossibleImpulse(motor: Pick<Motor, 'totalImpulseNs' | 'propMassG'>): boolean {
  const specificS = motor.totalImpulseNs / ((motor.propMassG / 1000) * GRAVITY);
  return specificS >= SPECIFIC_IMPULSE_S.least && specificS <= SPECIFIC_IMPULSE_S.most;
}

/** A certified motor's own figure, or else that of the curve which is flown. */
export const flownImpulseNs = (motor: Motor): number =>
  certifiedAs(motor)?.totalImpulseNs ?? curveImpulse(motor.curve);

/** The class that limits go by: the motor's own letter, or its curve's if that is higher. Past O it is P. */
export function limitingClass(motor: Motor): ImpulseClass | 'P' {
  // A curve that was typed to add up to a class's very top must not spill over by rounding.
  const flown =
    certifiedAs(motor)?.impulseClass ?? impulseClassOf(curveImpulse(motor.curve) * (1 - 1e-9)) ?? 'P';
  return flown > motor.impulseClass ? flown : motor.impulseClass;
}

const BURNING_SHARE = 0.05;

/**
 * Motors are certified by the time that they spend above 5 % of their peak thrust.
 * Going by the curve's last point, a long, faint tail would hide a high-power motor's average.
 */
export function burnOf(curve: readonly ThrustPoint[]): Pick<Motor, 'burnTimeS' | 'avgThrustN'> {
  const points = [{ t: 0, n: 0 }, ...curve];
  const floorN = BURNING_SHARE * Math.max(...points.map(({ n }) => n));
  const burning = points.flatMap(({ n }, at) => (n > floorN ? at : []));
  const crossing = (from: ThrustPoint, to: ThrustPoint): number =>
    from.t + ((to.t - from.t) * (floorN - from.n)) / (to.n - from.n);
  const [first, last] = [burning[0], burning[burning.length - 1]];
  const burnTimeS = crossing(points[last], points[last + 1]) - crossing(points[first - 1], points[first]);
  return { burnTimeS, avgThrustN: curveImpulse(curve) / burnTimeS };
}

export const MOTOR_TYPES = ['single-use', 'reload', 'hybrid'] as const;
export type MotorType = (typeof MOTOR_TYPES)[number];

export const motorTypeOf = ({ isHybrid, isReload }: Motor): MotorType =>
  isHybrid ? 'hybrid' : isReload ? 'reload' : 'single-use';

export const motorTitle = (motor: Pick<Motor, 'manufacturer' | 'designation'>): string =>
  `${motor.manufacturer} ${motor.designation}`.trim();

/** Smallest first. Sizes that take the same mount, such as 75 and 76 mm, are one. */
export const diametersOf = (motors: readonly Motor[]): number[] =>
  [...new Set(motors.map((motor) => motor.diameterMm))]
    .sort((a, b) => a - b)
    .filter((size, at, sizes) => at === 0 || !isSameSize(sizes[at - 1], size));
