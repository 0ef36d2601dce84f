import { MAX_MASS_G } from '../limits';
import { withWeight, type Loadout } from '../loadout';
import type { PointMass } from '../records';
import { frustumsOf, type Geometry } from '../airframe';
import { STABLE_FROM } from '../stability';
import { isUnstableInBreeze } from './findings';

export type NoseWeightAdvice = { goal: 'one-caliber' | 'breeze' } & (
  { possible: true; weight: PointMass; weighted: Loadout } | { possible: false }
);

const LEAD_G_PER_MM3 = 0.01134;
// A CG exactly on the breeze CP is not yet ahead of it.
const CLEARANCE_CALIBERS = 0.1;

/** The nose filled with lead: no heavier weight fits inside it. */
const noseCapacityG = ({ segments: [nose] }: Geometry): number =>
  frustumsOf(nose).reduce(
    (sum, { fromMm, toMm, foreD, aftD }) =>
      sum + (Math.PI / 12) * (toMm - fromMm) * (foreD ** 2 + foreD * aftD + aftD ** 2),
    0,
  ) * LEAD_G_PER_MM3;

/**
 * The least weight, in whole steps of `stepG`, that makes the rocket stable, in a breeze too; null if it needs none.
 * It is placed halfway along the nose, so packing it further forward only adds margin.
 */
export function adviseNoseWeight(loadout: Loadout, stepG: number): NoseWeightAdvice | null {
  const { rocket, geometry, total, stability, pressure } = loadout;
  if (!total || !stability || (stability.state === 'stable' && !isUnstableInBreeze(pressure, stability.cgMm)))
    return null;

  const cgPositionMm = rocket.noseLength / 2;
  const oneCaliberMm = pressure.cpMm - STABLE_FROM * geometry.widestMm;
  const goal = oneCaliberMm < pressure.breezeCpMm ? 'one-caliber' : 'breeze';
  const targetCgMm =
    goal === 'breeze' ? pressure.breezeCpMm - CLEARANCE_CALIBERS * geometry.widestMm : oneCaliberMm;
  if (targetCgMm <= cgPositionMm) return { goal, possible: false };

  const exactG = (total.massG * (total.cgPositionMm - targetCgMm)) / (targetCgMm - cgPositionMm);
  const weight = { massG: Math.ceil(exactG / stepG) * stepG, cgPositionMm };
  if (weight.massG > Math.min(MAX_MASS_G, noseCapacityG(geometry))) return { goal, possible: false };
  return { goal, possible: true, weight, weighted: withWeight(loadout, weight) };
}
