import { MAX_MASS_G, TOLERANCE_MM } from '../limits';
import { withWeight, type Loadout } from '../loadout';
import type { PointMass } from '../records';
import { frustumsOf, type Geometry } from '../airframe';

export type NoseWeightAdvice = { possible: true; weight: PointMass; weighted: Loadout } | { possible: false };

const LEAD_G_PER_MM3 = 0.01134;
/** How far ahead of the balance limit it aims, so that the rocket still passes when balanced on a ruler. */
const SPARE_CALIBERS = 0.25;

/** The nose filled with lead: no heavier weight fits inside it. */
const noseCapacityG = ({ segments: [nose] }: Geometry): number =>
  frustumsOf(nose).reduce(
    (sum, { fromMm, toMm, foreD, aftD }) =>
      sum + (Math.PI / 12) * (toMm - fromMm) * (foreD ** 2 + foreD * aftD + aftD ** 2),
    0,
  ) * LEAD_G_PER_MM3;

/**
 * The weight, in whole steps of `stepG`, for a rocket that balances behind its limit; null for any other.
 * It is placed halfway along the nose, so packing it further forward only adds margin.
 */
export function adviseNoseWeight(loadout: Loadout, stepG: number): NoseWeightAdvice | null {
  const { rocket, geometry, total, balanceLimit } = loadout;
  if (!total || total.cgPositionMm <= balanceLimit.positionMm + TOLERANCE_MM) return null;

  const cgPositionMm = rocket.noseLength / 2;
  const targetCgMm = balanceLimit.positionMm - SPARE_CALIBERS * geometry.widestMm;
  if (targetCgMm <= cgPositionMm) return { possible: false };

  const exactG = (total.massG * (total.cgPositionMm - targetCgMm)) / (targetCgMm - cgPositionMm);
  const weight = { massG: Math.ceil(exactG / stepG) * stepG, cgPositionMm };
  if (weight.massG > Math.min(MAX_MASS_G, noseCapacityG(geometry))) return { possible: false };
  return { possible: true, weight, weighted: withWeight(loadout, weight) };
}
