// Reloads for one case are as long as each other, and weigh about the same without their propellant.
import type { Motor } from '../records';

export interface OddReload {
  motor: Motor;
  figure: string;
  value: number;
  /** The median of the other reloads for its case. */
  usual: number;
}

const CHECKS = [
  { figure: 'length (mm)', tolerance: 0.15, of: (motor: Motor) => motor.lengthMm },
  { figure: 'empty mass (g)', tolerance: 0.25, of: (motor: Motor) => motor.totalMassG - motor.propMassG },
];

const median = (values: number[]): number => values.sort((a, b) => a - b)[values.length >> 1];

/** Those whose figures are probably mistyped in the source. It takes two others to outvote one. */
export const oddReloads = (motors: readonly Motor[]): OddReload[] =>
  motors.flatMap((motor) => {
    const others = motors.filter(
      (other) =>
        other !== motor && other.caseName === motor.caseName && other.manufacturer === motor.manufacturer,
    );
    if (!motor.caseName || others.length < 2) return [];
    return CHECKS.flatMap(({ figure, tolerance, of }) => {
      const [value, usual] = [of(motor), median(others.map(of))];
      return Math.abs(value / usual - 1) > tolerance ? { motor, figure, value, usual } : [];
    });
  });
