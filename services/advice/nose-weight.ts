import { integrateFlight, type FlightSummary } from '../flight';
import { MAX_MASS_G } from '../limits';
import { flightInputOf, loadoutOf, type Loadout } from '../loadout';
import type { Airframe, PointMass } from '../records';
import { diameterAt, STABLE_FROM, widestDiameter } from '../stability';

export type NoseWeightAdvice =
  | { possible: true; weight: PointMass; weighted: Loadout; flight: FlightSummary | null }
  | { possible: false };

const LEAD_G_PER_MM3 = 0.01134;
const SLICES = 20;

/** The nose filled with lead: no heavier weight fits inside it. */
function noseCapacityG(airframe: Airframe): number {
  const sliceMm = airframe.noseLength / SLICES;
  let volume = 0;
  for (let slice = 0; slice < SLICES; slice++) {
    volume += (Math.PI / 4) * diameterAt(airframe, (slice + 0.5) * sliceMm) ** 2 * sliceMm;
  }
  return volume * LEAD_G_PER_MM3;
}

/**
 * The least weight, in whole steps of `stepG`, that makes the rocket stable; null if it needs none.
 * It is placed halfway along the nose, so packing it further forward only adds margin.
 */
export function adviseNoseWeight(loadout: Loadout, stepG: number): NoseWeightAdvice | null {
  const { rocket, dry, total, stability, placed } = loadout;
  if (!dry || !total || !stability || stability.state === 'stable') return null;

  const cgPositionMm = rocket.noseLength / 2;
  const targetCgMm = stability.cpMm - STABLE_FROM * widestDiameter(rocket);
  if (targetCgMm <= cgPositionMm) return { possible: false };

  const exactG = (total.massG * (total.cgPositionMm - targetCgMm)) / (targetCgMm - cgPositionMm);
  const weight = { massG: Math.ceil(exactG / stepG) * stepG, cgPositionMm };
  if (weight.massG > Math.min(MAX_MASS_G, noseCapacityG(rocket))) return { possible: false };

  // A weighed liftoff mass grows by the new weight too.
  const override = rocket.liftoffMassOverrideG;
  const weightedRocket = { ...rocket, liftoffMassOverrideG: override && override + weight.massG };
  const weighted = loadoutOf(weightedRocket, [dry, weight], placed?.motor ?? null);
  const input = flightInputOf(weighted);
  return { possible: true, weight, weighted, flight: input && integrateFlight(input) };
}
