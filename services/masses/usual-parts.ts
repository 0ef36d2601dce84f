import { geometryOf, type Fins } from '../airframe';
import type { Airframe, PointMass } from '../records';
import { combinedMass } from '../stability';

export const USUAL_PARTS = ['Nose cone', 'Parachute', 'Body tube', 'Motor mount', 'Fins'] as const;

export const NAMES_A_PART =
  /nose|cone|chute|streamer|recovery|cord|tube|\bbt\b|coupler|\bfins?\b|mount|bay|payload|camera|altimeter|ballast|egg|booster|section|upper|lower|\bcan$/i;

/** A set of fins as triangles fanning out from the root's front, with their volumes standing in for masses. */
const trianglesOf = ({ corners, fromMm, count, thicknessMm }: Fins): PointMass[] =>
  corners.slice(1).map((to, at) => {
    const from = corners[at];
    const areaMm2 = (to.x * from.y - from.x * to.y) / 2;
    return { massG: areaMm2 * thicknessMm * count, cgPositionMm: fromMm + (from.x + to.x) / 3 };
  });

/** Where each balances in most rockets of this shape. */
export function usualPositions(airframe: Airframe): Record<(typeof USUAL_PARTS)[number], number> {
  const { noseLength, bodyLength, bodyDiameter } = airframe;
  const { lengthMm, finSets } = geometryOf(airframe);
  return {
    // Its wide end and its shoulder hold most of the material.
    'Nose cone': 0.75 * noseLength,
    Parachute: noseLength + bodyLength / 4,
    'Body tube': noseLength + bodyLength / 2,
    'Motor mount': lengthMm - Math.min(bodyDiameter, bodyLength / 4),
    Fins: combinedMass(finSets.flatMap(trianglesOf))?.cgPositionMm ?? lengthMm,
  };
}
