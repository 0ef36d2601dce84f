import { weakMapMemoize } from 'reselect';
import leftOutData from '../../assets/motors-left-out.json';
import motorData from '../../assets/motors.json';
import type { Motor, ThrustPoint } from '../records';
import { publishedCurveOf } from './published';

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

const isSameCurve = (a: readonly ThrustPoint[], b: readonly ThrustPoint[]): boolean =>
  a.length === b.length && a.every(({ t, n }, at) => t === b[at].t && n === b[at].n);

// A copy that was made before a curve was scaled has the published one.
const bundledWithCurve = weakMapMemoize((curve: readonly ThrustPoint[]): Motor[] =>
  bundledMotors().filter(
    (motor) =>
      motor.curve.length === curve.length &&
      (isSameCurve(motor.curve, curve) || isSameCurve(publishedCurveOf(motor), curve)),
  ),
);

/** The bundled motor with the same curve as a custom one. Where several share that curve, the name decides. */
export function originalOf({ designation, curve }: Pick<Motor, 'designation' | 'curve'>): Motor | undefined {
  const twins = bundledWithCurve(curve);
  return twins.find((twin) => `${designation} `.startsWith(`${twin.designation} `)) ?? twins[0];
}

/** The motor whose certified figures hold for this one, if there is any. */
export const certifiedAs = (motor: Motor): Motor | undefined =>
  motor.source === 'bundled' ? motor : originalOf(motor);
