import type { Airframe, PointMass } from '../records';
import { widestDiameter } from '../airframe';
import { centerOfPressure, type CenterOfPressure } from './barrowman';

export type StabilityState = 'stable' | 'marginal' | 'unstable';

export interface StabilityResult {
  cpMm: number;
  cgMm: number;
  calibers: number;
  state: StabilityState;
  overstable: boolean;
}

export const MARGINAL_FROM = 0.5;
export const STABLE_FROM = 1;
export const OVERSTABLE_ABOVE = 2.5;

// A CG exactly one diameter ahead of the CP can compute as 0.9999999999999999.
const ROUNDING = 1e-9;

function stateOf(calibers: number): StabilityState {
  if (calibers >= STABLE_FROM - ROUNDING) return 'stable';
  return calibers >= MARGINAL_FROM - ROUNDING ? 'marginal' : 'unstable';
}

const isOverstable = (calibers: number): boolean => calibers > OVERSTABLE_ABOVE + ROUNDING;

/** The total mass at its CG, or null when there is no mass. */
export function combinedMass(masses: readonly PointMass[]): PointMass | null {
  const massG = masses.reduce((sum, mass) => sum + mass.massG, 0);
  const moment = masses.reduce((sum, mass) => sum + mass.massG * mass.cgPositionMm, 0);
  return massG > 0 ? { massG, cgPositionMm: moment / massG } : null;
}

export function marginOf({ cpMm }: CenterOfPressure, total: PointMass, caliberMm: number): StabilityResult {
  const calibers = (cpMm - total.cgPositionMm) / caliberMm;
  return {
    cpMm,
    cgMm: total.cgPositionMm,
    calibers,
    state: stateOf(calibers),
    overstable: isOverstable(calibers),
  };
}

export function stabilityOf(airframe: Airframe, masses: readonly PointMass[]): StabilityResult | null {
  const total = combinedMass(masses);
  return total && marginOf(centerOfPressure(airframe), total, widestDiameter(airframe));
}

/** To two decimals, but never across a threshold: an amber 0.996 must not read 1.00. */
export function roundMargin(calibers: number): number {
  const hundredths = Math.round(calibers * 100);
  const nearest = hundredths / 100;
  if (stateOf(nearest) !== stateOf(calibers)) return (hundredths - 1) / 100;
  return isOverstable(nearest) === isOverstable(calibers) ? nearest : (hundredths + 1) / 100;
}
